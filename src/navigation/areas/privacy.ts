import type { AppArea } from '../area';

export const privacy: AppArea = {};
