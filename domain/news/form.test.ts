import { expect, test } from 'vitest';

import { DAY } from '../common/fields';
import { EMPTY_FORM, postFormFor } from './form';

const [yesterday, tomorrow] = [Date.now() - DAY, Date.now() + DAY];
const overdue = { status: 'published', confirmBy: yesterday };

test.each([
  ['a time that has passed', null, { publishAt: yesterday }, ['publishAt']],
  ['a date to confirm by that has passed', null, { confirmBy: yesterday }, ['confirmBy']],
  ['one before the post goes out', null, { confirmBy: tomorrow, publishAt: tomorrow + 1 }, ['confirmBy']],
  ['one after it', null, { confirmBy: tomorrow + 1, publishAt: tomorrow }, []],
  ['a correction to an overdue post', overdue, { confirmBy: yesterday }, []],
  ['a correction to another past date', overdue, { confirmBy: yesterday - DAY }, ['confirmBy']],
  ['a post that went out while it was edited', overdue, { publishAt: yesterday }, []],
])('the editor’s dates: %s', (_, post, dates, faulty) => {
  const values = { ...EMPTY_FORM, title: 'Title', body: 'Text', requiresReceipt: true, ...dates };
  const issues = postFormFor(post).safeParse(values).error?.issues ?? [];
  expect(issues.flatMap(({ path }) => path)).toEqual(faulty);
});
