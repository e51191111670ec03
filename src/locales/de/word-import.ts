import type { wordImport as english } from '../en/word-import';

export const wordImport: typeof english = {};
