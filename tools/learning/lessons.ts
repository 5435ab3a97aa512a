import { lessonSchema, type Lesson } from '@/services/content/schemas';

import { parseExamples, readSourceTable, type SourceExample } from './sourceTable';

export interface LessonSource {
  id: string;
  levelId: string;
  title: string;
  text: string;
  examples: SourceExample[];
}

export function readLessonSources(): LessonSource[] {
  return readSourceTable('lessons.tsv', ['id', 'level', 'title', 'text', 'examples']).map(
    ({ level, examples, ...row }) => ({
      ...row,
      levelId: level,
      examples: parseExamples(examples),
    }),
  );
}

export function buildLesson({ id, examples }: LessonSource): Lesson {
  return lessonSchema.parse({
    id,
    examples: examples.map(({ word, reading }) => ({ japanese: word, romaji: reading })),
  });
}
