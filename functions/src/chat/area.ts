import type { Area } from '../core/context';

export const chatArea: Area = {};
