import { getMatchQuality } from './matchQuality';

test.each([
  [2, 'nearIdentical'],
  [2.01, 'close'],
  [5, 'close'],
  [10, 'rough'],
  [10.01, 'noGoodMatch'],
])('rates deltaE %d as %s', (deltaE, expectedQuality) => {
  expect(getMatchQuality(deltaE)).toBe(expectedQuality);
});
