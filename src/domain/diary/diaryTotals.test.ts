import { createDiaryEntry } from '../../../test/support/diary';
import { calculateMonthTotals, calculateTotals, findMonthRange } from './diaryTotals';

const ENTRIES = [
  createDiaryEntry({ date: '2026-01-31', hours: 1.5, rating: 5 }),
  createDiaryEntry({ date: '2026-02-01', hours: 2, rating: 2 }),
  createDiaryEntry({ date: '2026-12-01' }),
  createDiaryEntry({ date: '2026-12-31' }),
];

test('sums the hours', () => {
  expect(calculateTotals(ENTRIES).hours).toBe(3.5);
});

test('averages the rated entries only', () => {
  expect(calculateTotals(ENTRIES).averageRating).toBe(3.5);
});

test('has no averageRating when no entry is rated', () => {
  expect(calculateTotals([createDiaryEntry()]).averageRating).toBeUndefined();
});

test('counts the artworks of the 12 months up to endMonth', () => {
  const counts = calculateMonthTotals(ENTRIES, '2027-01').map(({ artworkCount }) => artworkCount);

  expect(counts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 0]);
});

test('ranges from the oldest entry to currentMonth', () => {
  expect(findMonthRange(ENTRIES, '2027-03')).toEqual({
    firstMonth: '2026-01',
    lastMonth: '2027-03',
  });
});

test('extends the range to an entry after currentMonth', () => {
  expect(findMonthRange(ENTRIES, '2026-11').lastMonth).toBe('2026-12');
});
