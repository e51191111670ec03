import type { AppArea } from '../area';

export const search: AppArea = {};
