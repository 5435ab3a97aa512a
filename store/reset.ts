import { createAction } from '@reduxjs/toolkit';

/** Clears favorites, level progress, item stats, exam results and stamps. */
export const resetProgress = createAction('resetProgress');
