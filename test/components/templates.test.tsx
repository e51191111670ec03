import { NavigationContainer } from '@react-navigation/native';
import IconNews from '@tabler/icons-react-native/IconNews';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { App } from '@/app';
import { RecordList } from '@/components/templates/record-list';
import { Text } from '@/components/ui/text';

const pass = (millis) => act(() => jest.advanceTimersByTimeAsync(millis));

function renderList(data) {
  const refetch = jest.fn();
  render(
    <App>
      <NavigationContainer>
        <RecordList
          query={{ data, error: null, refetch }}
          renderRow={({ id }) => <Text>{id}</Text>}
          empty={{ icon: IconNews, title: 'Empty' }}
        />
      </NavigationContainer>
    </App>,
  );
  return refetch;
}

beforeEach(() => jest.useFakeTimers());

test('a slow call shows a spinner, and then a retry', async () => {
  const refetch = renderList(undefined);
  await pass(7000);
  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await pass(1000);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('pulling a list asks for it again, and keeps its rows meanwhile', async () => {
  const refetch = renderList([{ id: 'first' }]);
  const list = () => screen.UNSAFE_getByType(FlatList);
  fireEvent(list(), 'refresh');
  expect([refetch.mock.calls.length, list().props.refreshing]).toEqual([1, true]);
  expect(screen.getByText('first')).toBeOnTheScreen();
  await pass(1000);
  expect(list().props.refreshing).toBe(false);
});
