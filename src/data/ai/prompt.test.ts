import { parseReply } from './prompt';

test.each([
  ['JSON', '{"colors":["#AA0000","#00BB00","#0000CC"]}'],
  ['a code fence', 'Sure!\n```json\n{"colors": ["#aa0000", "#00bb00", "#0000cc"]}\n```'],
  ['a list', '1. Red (#AA0000)\n2. Green (#00BB00)\n3. Blue (#0000CC)'],
  ['text with a repeat', '#AA0000 #00BB00 #aa0000 #0000CC'],
  ['text with invalid values', '#AA0000 #12345 #00BB00 #12345678 #GG0000 #0000CC'],
])('reads the colours from %s', (_, replyText) => {
  expect(parseReply(replyText)).toEqual(['#AA0000', '#00BB00', '#0000CC']);
});

test('keeps at most 12 colours', () => {
  const hexes = Array.from({ length: 40 }, (_, index) => `#${100000 + index}`);

  expect(parseReply(hexes.join(' '))).toEqual(hexes.slice(0, 12));
});

test('rejects fewer than three distinct colours', () => {
  expect(() => parseReply('#AA0000 #00BB00 #AA0000')).toThrow('malformedReply');
});
