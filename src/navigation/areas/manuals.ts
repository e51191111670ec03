import type { AppArea } from '../area';

export const manuals: AppArea = {};
