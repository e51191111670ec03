import type { Query } from '@tanstack/react-query';
import { z } from 'zod';

import { fileInfo, type FileInfo } from '@domain/files/file';
import { MB, type Rendition } from '@domain/files/scope';

import { fetchFile, fetchFileInfo, fetchSmallImage } from '@/api-client/files';
import { queryClient } from '@/lib/query-client';
import { isRefusal } from '@/lib/refusals';

import { accountStorage } from '../account-storage';
import { requireOnline } from '../connection';
import { localFiles } from '../local-files';
import { createShelf } from '../shelf';

/** Beyond either limit, the images that were fetched first make room. Those kept for offline reading do not count. */
const BUDGET = { bytes: 150 * MB, count: 1000 };

const infos = createShelf('file', 200_000);
const images = createShelf('image', 400_000);
const heldImage = z.object({ size: z.number(), at: z.number(), pinned: z.boolean() });

const nameOf = (url: string, rendition: Rendition) => `${url}.${rendition}`;
const urlOf = (name: string) => name.slice(0, name.lastIndexOf('.'));

/** Returns a check that fails once the person has signed out, so that a late answer leaves nothing on the device. */
function sessionGuard(): () => void {
  const account = accountStorage.current();
  return () => {
    if (account !== accountStorage.current()) throw new Error('Signed out meanwhile');
  };
}

async function forget(names: string[]): Promise<void> {
  if (names.length === 0) return;
  await Promise.all([images.remove(names), ...names.map(localFiles.remove)]);
  const urls = new Set<unknown>(names.map(urlOf));
  const predicate = ({ queryKey: [group, url] }: Query) => group === 'file' && urls.has(url);
  // A view that opened on the old address would stay empty, since on a phone the new copy gets the same one.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
}

async function note(name: string, size: number, pinned = false): Promise<void> {
  await images.write(name, { size, at: Date.now(), pinned });
  if (pinned) return;
  const newestFirst = images
    .names()
    .map((held) => ({ size: 0, at: 0, ...images.peek(held, heldImage), name: held }))
    .filter((image) => !image.pinned && image.name !== name)
    .sort((a, b) => b.at - a.at);
  let total = size;
  const surplus = newestFirst.filter(
    (image, index) => (total += image.size) > BUDGET.bytes || index >= BUDGET.count,
  );
  await forget(surplus.map((image) => image.name));
}

const inlined = (bytes: Uint8Array) =>
  `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;

export const peekFileInfo = (url: string) => infos.peek(url, fileInfo);

/** A file's name, size and type. They never change, so the server is asked once. */
export async function loadFileInfo(url: string): Promise<FileInfo> {
  const stillSignedIn = sessionGuard();
  const held = await infos.read(url, fileInfo);
  if (held) return held;
  requireOnline();
  const info = await fetchFileInfo(url);
  stillSignedIn();
  await infos.write(url, info).catch(console.warn);
  return info;
}

/** The address of an image's copy on this device, which is fetched first if there is none. */
export async function loadImage(url: string, rendition: Rendition): Promise<string> {
  const stillSignedIn = sessionGuard();
  const name = nameOf(url, rendition);
  const held = await localFiles.uri(name);
  if (held) return held;
  requireOnline();
  const bytes = await (rendition === 'small' ? fetchSmallImage(url) : loadFileInfo(url).then(fetchFile));
  stillSignedIn();
  await localFiles
    .writeBytes(name, bytes)
    .then(() => note(name, bytes.length))
    .catch(() => localFiles.remove(name));
  // A full device loses the offline copy, not the picture.
  return (await localFiles.uri(name)) ?? inlined(bytes);
}

/** Whichever size of an image the device holds. */
export const heldImageUri = async (url: string) =>
  (await localFiles.uri(nameOf(url, 'full'))) ?? localFiles.uri(nameOf(url, 'small'));

/**
 * Fetches images ahead so that they show offline, as for manuals, and keeps them until `forgetImages`. One that the
 * server refuses is skipped; it rejects if the connection fails.
 */
export async function prefetchImages(urls: string[], rendition: Rendition = 'full'): Promise<void> {
  const stillSignedIn = sessionGuard();
  for (const url of urls) {
    const name = nameOf(url, rendition);
    if (images.peek(name, heldImage)?.pinned) continue;
    try {
      await loadImage(url, rendition);
      stillSignedIn();
      if (await localFiles.uri(name)) await note(name, 0, true);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
}

/** Removes the device's copies, for images whose record is gone. */
export async function forgetImages(urls: string[]): Promise<void> {
  await forget(urls.flatMap((url) => [nameOf(url, 'small'), nameOf(url, 'full')]));
  await infos.remove(urls);
}

/** For when the person may no longer see what they could. */
export async function forgetAllFiles(): Promise<void> {
  await Promise.all([forget(images.names()), infos.remove(infos.names())]);
}

/** Call it when an upload starts, and its result when that ends: one's own image then shows without a download. */
export function rememberUpload(uri: string) {
  const stillSignedIn = sessionGuard();
  return async (info: FileInfo): Promise<void> => {
    stillSignedIn();
    await infos.write(info.url, info);
    if (info.form !== 'image') return;
    await localFiles.copy(nameOf(info.url, 'small'), uri);
    await note(nameOf(info.url, 'small'), info.size);
  };
}
