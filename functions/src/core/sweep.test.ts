import { expect, onTestFinished, test, vi } from 'vitest';

import { HEAD_START } from './stagger';
import { sweep } from './sweep';

test('a sweep that hangs or fails holds up no other, and is still waited for', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const events = [];
  const sweeps = [
    () => new Promise((resolve) => setTimeout(resolve, 10 * HEAD_START)).then(() => events.push('slow')),
    () => Promise.reject(new Error('broken')),
    async () => events.push('quick'),
  ];
  const punctual = [async () => events.push('punctual')];
  sweep({ areas: [{ sweeps }, { punctual }] }).catch(({ message }) => events.push(message));

  await vi.advanceTimersByTimeAsync(HEAD_START);
  expect(events).toEqual(['punctual', 'quick']);
  await vi.runAllTimersAsync();
  expect(events).toEqual(['punctual', 'quick', 'slow', 'broken']);
});
