import type { video as english } from '../en/video';

export const video: typeof english = {};
