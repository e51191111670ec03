import type { AppArea } from '../area';

export const wordImport: AppArea = {};
