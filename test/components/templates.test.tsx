import { FlashList } from '@shopify/flash-list';
import IconNews from '@tabler/icons-react-native/IconNews';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator, Animated, Dimensions } from 'react-native';

import { RecordList } from '@/components/templates/record-list';
import { RecordTable } from '@/components/templates/record-table';
import { Text } from '@/components/ui/text';
import { useReducedMotion } from '@/hooks/ui/use-reduced-motion';

import { renderPart } from './render-part';

const pass = (millis) => act(() => jest.advanceTimersByTimeAsync(millis));
const empty = { icon: IconNews, title: 'Empty' };

function renderList(data) {
  const refetch = jest.fn();
  renderPart(
    <RecordList
      query={{ data, error: null, refetch }}
      renderRow={({ id }) => <Text>{id}</Text>}
      empty={empty}
    />,
  );
  return refetch;
}

beforeEach(() => jest.useFakeTimers());

test('a slow call shows that it is loading, and then a retry', async () => {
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
  const list = () => screen.UNSAFE_getByType(FlashList);
  fireEvent(list(), 'refresh');
  expect([refetch.mock.calls.length, list().props.refreshing]).toEqual([1, true]);
  expect(screen.getByText('first')).toBeOnTheScreen();
  await pass(1000);
  expect(list().props.refreshing).toBe(false);
});

test('with reduced motion, nothing pulses or turns while a list loads', async () => {
  const loop = jest.spyOn(Animated, 'loop');
  useReducedMotion.setState(true, true);
  renderList(undefined);
  await pass(8000);
  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  expect(loop).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  act(() => useReducedMotion.setState(false, true));
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(1);
});

test('at twice the text size, a table names the column in each row and gives its cells more lines', () => {
  const setScale = (fontScale) =>
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
  const columns = [
    { title: 'Location', cell: ({ id }) => id },
    { title: 'Region', cell: () => 'North' },
  ];
  const query = { data: [{ id: 'Kiel' }, { id: 'Altona' }], error: null, refetch: jest.fn() };
  const drawn = () => [screen.getAllByText('Region').length, screen.getByText('Kiel').props.numberOfLines];
  setScale(2);
  renderPart(<RecordTable query={query} columns={columns} empty={empty} />);
  expect(drawn()).toEqual([2, 4]);
  setScale(1);
  expect(drawn()).toEqual([1, 2]);
});
