import fc from 'fast-check';
import { IDEAS } from '../../data/content/ideaLibrary';
import { formatLocalDate } from '../common/localDate';
import { getDailyIdea, getDayIndex } from './dailyIdea';

const dayOffsets = fc.integer({ min: 0, max: 20_000 });

function getIdeaAtOffset(dayOffset) {
  return getDailyIdea(IDEAS, formatLocalDate(new Date(2020, 0, 1 + dayOffset, 12)));
}

test('counts a leap day', () => {
  expect(getDayIndex('2028-03-01') - getDayIndex('2028-02-28')).toBe(2);
});

test('visits every idea before repeating, from any start date', () => {
  fc.assert(
    fc.property(dayOffsets, startOffset => {
      const dailyIdeas = IDEAS.map((_, index) => getIdeaAtOffset(startOffset + index));

      expect(new Set(dailyIdeas).size).toBe(IDEAS.length);
    }),
  );
});

test('returns an idea for a date before 1970', () => {
  expect(getDailyIdea(IDEAS, '1969-12-31')).toBe(IDEAS.at(-1));
});
