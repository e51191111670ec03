import { expect, test } from 'vitest';

import { searchKeyOf } from '../common/text';
import { numberKeyOf, ticketSearchKeys } from './search';

const keys = ticketSearchKeys(120, 'Kühlraum shows error 4711');
const finds = (search) => keys.includes(numberKeyOf(search) ?? searchKeyOf(search));

test('a ticket is found by its whole number, a whole number in its subject, or the start of a word', () => {
  const hits = ['120', '#120', ' # 0120 ', '4711', 'kühl', 'KUEHLRAUM', 'error 47'];
  expect([...hits, '12', '#1200', '47', 'raum'].filter(finds)).toEqual(hits);
});
