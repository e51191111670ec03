import { expect, test } from 'vitest';

import { wholeRegions, withRegions } from './audience';

const locations = Object.entries({
  kiel: 'North',
  bremen: 'North',
  ulm: 'South',
  passau: 'South',
  office: '',
}).map(([id, region]) => ({ id, name: id, region }));

test('a region counts as chosen only with all of its locations', () => {
  expect(wholeRegions(locations, ['kiel', 'bremen', 'ulm', 'office'])).toEqual(['North']);
});

test('adding or dropping a region leaves single locations elsewhere alone', () => {
  expect(withRegions(locations, ['ulm'], ['North'])).toEqual(['kiel', 'bremen', 'ulm']);
  expect(withRegions(locations, ['kiel', 'bremen', 'ulm'], [])).toEqual(['ulm']);
});
