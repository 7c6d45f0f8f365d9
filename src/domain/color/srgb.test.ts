import { parseHex } from './srgb';

test.each([
  [' #3a7bd5 ', '#3A7BD5'],
  ['#f80', '#FF8800'],
  ['3A7BD5', undefined],
  ['#3A7BD', undefined],
  ['#GGGGGG', undefined],
])('parseHex(%j) returns %j', (text, expectedHex) => {
  expect(parseHex(text)).toBe(expectedHex);
});
