import type { Area } from '../core/context';

export const reportsArea: Area = {};
