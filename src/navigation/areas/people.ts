import type { AppArea } from '../area';

export const people: AppArea = {};
