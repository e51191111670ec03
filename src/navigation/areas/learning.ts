import type { AppArea } from '../area';

export const learning: AppArea = {};
