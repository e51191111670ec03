import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { ActionSheetIOS, Modal, Platform } from 'react-native';

import { CHUNK } from '@domain/files/file';

import { beginUpload, sendPart } from '@/api-client/files';
import { pickVideo } from '@/services/files/pick-video';
import { localFiles } from '@/services/local-files';

import { callCommand } from './fake-server';
import { press } from './press';
import { renderApp } from './render-app';

jest.mock('@/api-client/files');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

async function addPhotoFrom(source) {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, answer) => answer(options.indexOf(source)));
  await press('Add a photo');
  if (Platform.OS === 'android') await press(source);
  // iOS cannot close a modal beneath a picker.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
}

beforeEach(() => {
  jest
    .spyOn(localFiles, 'open')
    .mockResolvedValue({ size: CHUNK + 5, read: async (_, length) => new Uint8Array(length) });
  jest.spyOn(localFiles, 'copy').mockResolvedValue();
});

test('a large HEIC photo becomes the profile photo as a smaller JPEG, and Retry sends only the rest', async () => {
  const asset = {
    uri: 'file:///IMG_1.HEIC',
    fileName: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    width: 3024,
    height: 4032,
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  const rendered = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => rendered, release: jest.fn() };
  ImageManipulator.manipulate = () => context;
  beginUpload
    .mockResolvedValueOnce({ received: 0, info: null })
    .mockResolvedValueOnce({ received: CHUNK, info: null });
  sendPart
    .mockResolvedValueOnce({ received: CHUNK, info: null })
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockImplementationOnce(async (url) => ({ info: { url, size: 1, form: 'image' } }));

  await renderApp('/profile');
  await addPhotoFrom('Take a photo');
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await addPhotoFrom('Choose from the gallery');
  await press('Retry');

  const [[photoUrl, request]] = beginUpload.mock.calls;
  await waitFor(() => expect(callCommand).toHaveBeenCalledWith('files.setPhoto', { photoUrl }, undefined));
  expect(request).toEqual({ scope: { kind: 'person', id: 'me' }, name: 'IMG_1.jpg', size: CHUNK + 5 });
  expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  expect(localFiles.open).toHaveBeenLastCalledWith('file:///small.jpg');
  expect(sendPart.mock.calls.map(([url, offset, part]) => [url, offset, part.length])).toEqual([
    [photoUrl, 0, CHUNK],
    [photoUrl, CHUNK, 5],
    [photoUrl, CHUNK, 5],
  ]);
});

test('the picker is asked for H.264, and a video over 500 MB is refused before any upload', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.mp4', fileName: 'a.mp4' }],
  });
  localFiles.open.mockResolvedValue({ size: 600e6 });
  await expect(pickVideo()).rejects.toMatchObject({ key: 'files.refusals.tooLarge', params: { limit: 500 } });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720 }),
  );
});
