import type { AppArea } from '../area';

export const chat: AppArea = {};
