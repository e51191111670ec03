import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { queryClient } from '@/lib/query-client';

import { accountStorage } from './account-storage';
import { listFeed, liveKey, liveQuery, rewatchAll, watch } from './live';
import { tearDown } from './teardown';

const mockFiles = new Map();
jest.mock('./local-files', () => ({
  localFiles: {
    writeText: async (name, text) => void mockFiles.set(name, text),
    readText: async (name) => mockFiles.get(name),
    remove: async (name) => void mockFiles.delete(name),
    clear: async () => mockFiles.clear(),
  },
}));

const settle = (millis = 0) => jest.advanceTimersByTimeAsync(millis);
const post = (id, body = '') => ({ id, body });

/** Starts watching a mirrored list whose snapshots the test sends. */
async function openList() {
  const subscriptions = [];
  const listen = (next, fail) => {
    subscriptions.push({ next, fail });
    return () => undefined;
  };
  await accountStorage.open('mia');
  const schema = z.object({ id: z.string(), body: z.string() });
  const feed = listFeed({ key: 'news?all', path: 'news', schema, limit: 25, listen }, true);
  const firstFrame = liveQuery(feed).initialData()?.data;
  const stop = watch(feed);
  await settle();
  return {
    subscriptions,
    firstFrame,
    shown: () => queryClient.getQueryData(liveKey('news?all'))?.data,
    send(data, fromCache = false) {
      subscriptions.at(-1).next({ data, full: false, metadata: { fromCache, hasPendingWrites: false } });
      return settle();
    },
    async restart() {
      stop();
      await settle(60_000);
      queryClient.clear();
      return openList();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => tearDown());

test('the mirror follows removals, and an empty offline snapshot never replaces it', async () => {
  const list = await openList();
  await list.send([post('a'), post('b', 'withdrawn')]);
  await list.send([post('a')]);
  expect(JSON.stringify(accountStorage.list(''))).not.toContain('withdrawn');

  const offline = await list.restart();
  await offline.send([], true);
  expect(offline.shown()).toEqual([post('a')]);
  expect((await offline.restart()).shown()).toEqual([post('a')]);
});

test('the first frame has the whole copy or none of it', async () => {
  const list = await openList();
  await list.send([post('a')]);
  const second = await list.restart();
  expect([list.firstFrame, second.firstFrame]).toEqual([undefined, [post('a')]]);

  await second.send([post('a'), post('in a file', 'x'.repeat(200_000))]);
  const third = await second.restart();
  expect([third.firstFrame, third.shown().length]).toEqual([undefined, 2]);
});

test('a failed listener keeps its data and subscribes again, each time later', async () => {
  const list = await openList();
  await list.send([post('a')]);
  list.subscriptions[0].fail(new Error('lost'));
  await settle(1300);
  list.subscriptions[1].fail(new Error('lost'));
  await settle(1300);
  expect([list.subscriptions.length, list.shown()]).toEqual([2, [post('a')]]);
  await settle(1300);
  await list.send([post('b')]);
  expect([list.subscriptions.length, list.shown()]).toEqual([3, [post('b')]]);
});

test('a list that is refused after a change of access leaves the device with its rows', async () => {
  const list = await openList();
  await list.send([post('a')]);
  rewatchAll();
  list.subscriptions[1].fail({ code: 'permission-denied' });
  await settle();
  expect(accountStorage.list('')).toEqual([]);
});

test('long bodies go to files, a damaged item costs one row, and teardown leaves nothing', async () => {
  const list = await openList();
  const long = post('long', 'x'.repeat(200_000));
  await list.send([post('damaged'), long]);
  expect(mockFiles.size).toBe(1);
  await AsyncStorage.setItem(
    (await AsyncStorage.getAllKeys()).find((key) => key.endsWith('/damaged')),
    '{"id":',
  );

  expect((await list.restart()).shown()).toEqual([long]);
  await tearDown();
  expect([mockFiles.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});
