import type { Area } from '../core/context';

export const filesArea: Area = {};
