import { createDiaryEntry } from '../../../test/support/diary';
import { addMonths, groupEntriesByMonth } from './months';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-03', -12, '2026-03'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test('groups entries by month, newest first', () => {
  const [oldest, middle, newest] = ['2026-01-31', '2027-01-01', '2027-01-02'].map(date =>
    createDiaryEntry({ date }),
  );

  expect([...groupEntriesByMonth([middle, oldest, newest])]).toEqual([
    ['2027-01', [newest, middle]],
    ['2026-01', [oldest]],
  ]);
});

test('orders the entries of one date by descending id', () => {
  const entries = ['b', 'a', 'c'].map(id => createDiaryEntry({ id }));

  expect(
    groupEntriesByMonth(entries)
      .get('2027-01')
      .map(({ id }) => id),
  ).toEqual(['c', 'b', 'a']);
});
