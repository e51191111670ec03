import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';

import { requireSize } from '@domain/files/file';
import { FILE_MAX, IMAGE_EDGE } from '@domain/files/scope';
import { Refusal } from '@domain/refusal';

import { Problem } from '@/lib/errors';

import { localFiles } from '../local-files';

/** A file that the person has just chosen. Its address lasts only while the app runs; `keepAttachments` makes it last. */
export interface PickedFile {
  uri: string;
  name: string;
  size: number;
  image: boolean;
}

export interface FileChoice {
  takes: 'images' | 'anything';
  /** How many more may be chosen. */
  room: number;
}

export function requireRoom(files: unknown[], room: number): void {
  if (files.length > room) throw new Problem(t('files.tooMany', { count: Math.max(room, 0) }));
}

const SHOWN_TYPES = /^image\/(jpeg|png|webp|gif)$/;

/** Screenshots and drawings, which JPEG would blur or rob of their transparency. */
const KEPT_TYPES = /^image\/(png|webp|gif)$/;

export const unreadable = (name: string) => new Refusal('files.refusals.unreadable', { name });

/** Pickers do not always report a size, so it is read from the file. */
export async function measured(file: Omit<PickedFile, 'size'>, most: number): Promise<PickedFile> {
  const { size } = await localFiles.open(file.uri).catch(() => Promise.reject(unreadable(file.name)));
  requireSize({ ...file, size }, most);
  return { ...file, size };
}

/** A camera's photo may be HEIC, and is several times larger than what the server keeps. */
async function asJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > IMAGE_EDGE.full) {
    context.resize(width > height ? { width: IMAGE_EDGE.full } : { height: IMAGE_EDGE.full });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  context.release();
  image.release();
  return saved.uri;
}

async function preparePhoto(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const name = asset.fileName ?? `${t('files.photo')}.jpg`;
  const original = await measured({ uri: asset.uri, name, image: true }, Infinity);
  if (asset.width > 0 && original.size <= FILE_MAX && KEPT_TYPES.test(asset.mimeType ?? '')) return original;
  const uri = await asJpeg(asset).catch(() => {
    requireSize(original, FILE_MAX);
    throw unreadable(name);
  });
  const jpegName = /\.jpe?g$/i.test(name) ? name : `${name.replace(/\.\w+$/, '')}.jpg`;
  return measured({ uri, name: jpegName, image: true }, FILE_MAX);
}

// Each picker resolves to nothing if the person cancels, and rejects with the reason if a file cannot be used.

export async function takePhoto(): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Problem(t('files.cameraDenied'));
  const { assets } = await ImagePicker.launchCameraAsync();
  return Promise.all((assets ?? []).map(preparePhoto));
}

export async function pickPhotos(count = 1): Promise<PickedFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: count > 1,
    selectionLimit: count,
  }).catch(() => Promise.reject(new Problem(t('files.noPhoto'))));
  const photos = [];
  // One at a time, since each is decoded in full.
  for (const asset of assets ?? []) photos.push(await preparePhoto(asset));
  return photos;
}

/** `types` are media types, and `most` is in bytes. */
export async function pickDocuments({ count = 1, types = ['*/*'], most = FILE_MAX } = {}): Promise<
  PickedFile[]
> {
  const { assets } = await getDocumentAsync({ type: types, multiple: count > 1, base64: false });
  return Promise.all(
    (assets ?? []).map(({ uri, name, mimeType = '' }) =>
      measured({ uri, name, image: SHOWN_TYPES.test(mimeType) }, most),
    ),
  );
}

/** Files from a browser's clipboard, such as a screenshot. */
export async function takePasted(files: File[], { takes, room }: FileChoice): Promise<PickedFile[]> {
  requireRoom(files, room);
  return files.map((file) => {
    const { name, size, type } = file;
    const image = SHOWN_TYPES.test(type);
    if (takes === 'images' && !image) throw new Refusal('files.refusals.notAnImage', { name });
    requireSize(file, FILE_MAX);
    return { uri: URL.createObjectURL(file), name, size, image };
  });
}
