import type { AppArea } from '../area';

export const reports: AppArea = {};
