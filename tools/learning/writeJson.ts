import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './paths';

function serializeJson(value: unknown, expandedDepth: number, indent: string): string {
  if (expandedDepth === 0 || typeof value !== 'object' || value === null) {
    return JSON.stringify(value);
  }
  const childIndent = `${indent}  `;
  const lines = Object.entries(value).map(([key, child]) => {
    const prefix = Array.isArray(value) ? '' : `${JSON.stringify(key)}: `;
    return childIndent + prefix + serializeJson(child, expandedDepth - 1, childIndent);
  });
  const body = `\n${lines.join(',\n')}\n${indent}`;
  return Array.isArray(value) ? `[${body}]` : `{${body}}`;
}

/** Writes `value` with one line per record, where records are nested `recordDepth` levels deep. */
export function writeJson(
  repositoryPath: string,
  value: object,
  { recordDepth = 1 }: { recordDepth?: number } = {},
): void {
  const outputPath = path.join(REPOSITORY_DIRECTORY, repositoryPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `${serializeJson(value, recordDepth, '')}\n`);
}
