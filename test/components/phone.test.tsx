import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { AppState, Modal, Platform } from 'react-native';

import { reconnectDatabase } from '@/api-client/firebase';
import { FormSheet } from '@/components/templates/form-sheet';
import { Button } from '@/components/ui/button';
import { Picker } from '@/components/ui/picker';
import { showSuccess } from '@/lib/feedback';
import { localFiles } from '@/services/local-files';
import { watchNetwork } from '@/services/network';
import { followPlayback } from '@/services/playback';
import { devicePushGateway } from '@/services/push/device-gateway';
import { saveFile } from '@/services/save-file';
import { useConnection } from '@/stores/connection';

import { createPlayer } from './fake-video';
import { renderPart } from './render-part';

jest.mock('@/api-client/firebase', () => ({ reconnectDatabase: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

describe('sheets', () => {
  const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

  function Form() {
    const [open, setOpen] = useState(false);
    const [value, setValue] = useState(null);
    const close = () => setOpen(false);
    const save = () => [showSuccess('Saved'), close()];
    const options = [{ value: 'north', label: 'North' }];
    if (!open) return <Button label="Edit" onPress={() => setOpen(true)} />;
    return (
      <FormSheet title="Location" unsaved onSubmit={save} onClose={close}>
        {() => <Picker label="Region" options={options} value={value} onChange={setValue} />}
      </FormSheet>
    );
  }

  test('a picker or a question over a sheet opens no second modal on iOS', async () => {
    const expectModals = (count) => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(count);
    const stacked = Platform.OS === 'ios' ? 1 : 2;
    renderPart(<Form />);
    await press('button', 'Edit');
    await press('button', /^Region/);
    expectModals(stacked);
    await press('radio', 'North');
    expect(await screen.findByRole('button', { name: 'Region: North' })).toBeOnTheScreen();

    await press('button', 'Cancel');
    expectModals(stacked);
    await press('button', /^Discard/);
    expectModals(0);
  });

  test('a toast outlives the sheet that it was shown from', async () => {
    jest.useFakeTimers();
    renderPart(<Form />);
    await press('button', 'Edit');
    await press('button', 'Save');
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.queryByText('Location')).toBeNull();
  });
});

describe('the file system', () => {
  test('takes a name of any length', async () => {
    const name = `mirror:news?${JSON.stringify(Array(20).fill('location:North'))}`;
    await localFiles.writeText(name, 'kept');
    expect(await localFiles.readText(name)).toBe('kept');
    for (const part of (await localFiles.uri(name)).split('/')) expect(part.length).toBeLessThan(255);
  });

  test('keeps the earlier text when the device fills up during a write', async () => {
    await localFiles.writeText('draft', 'earlier');
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (text) {
      write.call(this, text.slice(0, 2));
      throw new Error('No space left');
    });
    await expect(localFiles.writeText('draft', 'later')).rejects.toThrow('No space left');
    expect(await localFiles.readText('draft')).toBe('earlier');
  });

  test('shares a file under its name, by an address that Android can parse', async () => {
    await saveFile({ name: 'Rabatt 20% [neu]|#2.pdf', type: 'application/pdf', content: 'text' });
    expect(shareAsync.mock.lastCall[0]).toMatch(/\/shared\/Rabatt%2020%25%20%5Bneu%5D%7C%232\.pdf$/);
  });

  test('holds nothing that was picked or shared once it is cleared', async () => {
    const picked = new File(Paths.cache, 'ImagePicker', 'payslip.jpg');
    picked.create({ intermediates: true });
    picked.write('0123');
    await localFiles.copy('attachment', picked.uri);
    const kept = await localFiles.uri('attachment');
    expect(String.fromCharCode(...(await (await localFiles.open(kept)).read(1, 2)))).toBe('12');
    await saveFile({ name: 'my-data.json', type: 'application/json', content: '{}' });

    await localFiles.clear();
    const uris = [picked.uri, kept, shareAsync.mock.lastCall[0]];
    expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
  });
});

test('the push that started the app opens its record', () => {
  const data = { path: '/news/opening' };
  const request = Platform.select({
    ios: { content: { title: 'News', data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } },
    android: { content: { title: 'News', data }, trigger: { type: 'push' } },
  });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();
  devicePushGateway.onMessage(listener);
  expect(listener.mock.calls).toEqual([[{ title: 'News', body: '', opened: true, ...data }]]);
});

test('the database reconnects on another network, and on returning to an app that lost it', () => {
  const appState = jest.spyOn(AppState, 'addEventListener');
  watchNetwork(jest.fn());
  const [[network], [, become]] = [NetInfo.addEventListener.mock.lastCall, appState.mock.lastCall];
  network({ isConnected: true, type: 'wifi' });
  network({ isConnected: true, type: 'wifi' });
  become('active');
  expect(reconnectDatabase).toHaveBeenCalledTimes(0);

  network({ isConnected: true, type: 'cellular' });
  expect(reconnectDatabase).toHaveBeenCalledTimes(1);
  useConnection.setState({ serverAnswers: false });
  become('active');
  expect(reconnectDatabase).toHaveBeenCalledTimes(2);
});

test('video counts up to a seek even while timers stand still, as in full screen on Android', () => {
  jest.useFakeTimers();
  const player = Object.assign(createPlayer(), { status: 'readyToPlay', playing: true });
  const onPlayed = jest.fn();
  followPlayback(player, { startAt: 0, onPlayed, onPosition: jest.fn() });
  jest.clearAllTimers();
  for (const position of [1, 2, 60]) {
    jest.advanceTimersByTime(1000);
    player.currentTime = position;
    player.emit('timeUpdate');
  }
  expect(onPlayed.mock.calls.map((stretch) => stretch.join('–'))).toEqual(['0–1', '1–2']);
  expect(player.timeUpdateEventInterval > 0).toBe(Platform.OS === 'android');
});
