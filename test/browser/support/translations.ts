import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { TFunction } from 'i18next';

import { createI18n } from '@/platform/i18n';
import type { Language } from '@/services/localization/languages';

export function createTranslator(language: Language): TFunction {
  const filePath = path.join(__dirname, '../../../locales', language, 'interface.json');
  return createI18n(language, JSON.parse(readFileSync(filePath, 'utf8'))).t;
}
