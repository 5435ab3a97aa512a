import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { closeScreen } from './routes';

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A second tap during the closing transition must not close the screen beneath.
  function handlePress(): void {
    if (navigation.isFocused()) closeScreen();
  }

  return <IconButton icon="close" label={t('common.close')} onPress={handlePress} />;
}
