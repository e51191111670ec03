import type { manuals as english } from '../en/manuals';

export const manuals: typeof english = {};
