import type { Area } from '../core/context';

export const newsArea: Area = {};
