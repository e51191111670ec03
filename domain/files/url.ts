import { z } from 'zod';

const PATTERN = /^\/files\/([A-Za-z0-9][\w-]{0,127})$/;

/**
 * What a record saves of a file: `/files/<id>`, relative to the functions' address, so that records outlive a move
 * of the server. The rules check it with `isFileUrl` and `areFileUrls`.
 */
export const fileUrl = z.string().regex(PATTERN);

export const fileUrlOf = (fileId: string) => `/files/${fileId}`;

/** Null for anything but one of our own file URLs. */
export const fileIdOf = (url: string) => PATTERN.exec(url)?.[1] ?? null;

/** The file URLs that a text mentions, such as the images of a Markdown body. */
export const fileUrlsIn = (text: string) => [...new Set(text.match(/\/files\/[A-Za-z0-9][\w-]{0,127}/g))];
