import lessonData from '@/content/lessons.json';

import { createCatalog } from './catalog';
import type { Lesson } from './schemas';

export const { get: getLesson } = createCatalog<Lesson>('lesson', lessonData);
