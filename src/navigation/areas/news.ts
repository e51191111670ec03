import type { AppArea } from '../area';

export const news: AppArea = {};
