import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR, MINUTE } from '@domain/common/fields';

import { refreshToken, tokenAge } from '@/api-client/auth';
import { ClockNotice } from '@/components/home/clock-notice';
import { queryClient } from '@/lib/query-client';

import { renderPart } from './render-part';

jest.mock('@/api-client/auth', () => ({
  ...jest.requireActual('@/api-client/auth'),
  refreshToken: jest.fn(),
  tokenAge: jest.fn(),
}));

afterAll(() => queryClient.clear());

async function comeBack() {
  await act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('the warning about a clock that is an hour fast stays until the clock is set right', async () => {
  let [error, age] = [HOUR, 20 * MINUTE];
  jest.mocked(tokenAge).mockImplementation(async () => age + error);
  jest.mocked(refreshToken).mockImplementation(async () => void (age = 0));
  renderPart(<ClockNotice />);
  await screen.findByText(/clock is wrong/);

  await comeBack();
  expect(refreshToken).toHaveBeenCalledTimes(2);
  expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();

  error = 0;
  await comeBack();
  await waitFor(() => expect(screen.queryByText(/clock is wrong/)).not.toBeOnTheScreen());
  await comeBack();
  expect(refreshToken).toHaveBeenCalledTimes(3);
});
