import { createTestMarker } from '../../../test/support/markers';

test.each([
  ['#D92B2B', 'red'],
  ['#F07820', 'orange'],
  ['#F5DC30', 'yellow'],
  ['#4CA64C', 'green'],
  ['#1FA8A8', 'teal'],
  ['#1F4FA8', 'blue'],
  ['#7B4FB0', 'violet'],
  ['#F4A6C0', 'pink'],
  ['#7A4B2A', 'brown'],
  ['#8A8C8E', 'grey'],
])('%s belongs to the %s family', (hex, expectedFamily) => {
  expect(createTestMarker(hex).family).toBe(expectedFamily);
});
