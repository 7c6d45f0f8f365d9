import { layerInks } from './layerInks';

test('leaves an ink unchanged on white', () => {
  expect(layerInks('#FFFFFF', '#3A7BD5')).toBe('#3A7BD5');
});

test('mixes yellow and cyan to green', () => {
  expect(layerInks('#FFFF00', '#00FFFF')).toBe('#00FF00');
});
