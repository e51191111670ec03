import type { AppArea } from '../area';

export const tickets: AppArea = {};
