import fc from 'fast-check';
import { hexArbitrary } from '../../../test/support/arbitraries';
import { calculateContrastRatio, getContrastingTextColor } from '../../domain/color/contrast';
import { darkTheme, lightTheme } from './theme';

const TEXT_TOKENS = ['text', 'textMuted', 'accentText', 'error'];
const SURFACE_TOKENS = [
  'background',
  'tabBar',
  'surface',
  'surfaceModal',
  'surfaceRaised',
  'accentSurface',
  'errorSurface',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map(surface => [text, surface])),
  ['text', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ['onOverlay', 'snackbar'],
  ['accent', 'snackbar'],
];

test.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('text tokens reach 4.5:1 in the %s theme', (_, { colors }) => {
  expect(
    TOKEN_PAIRS.filter(
      ([text, surface]) => calculateContrastRatio(colors[text], colors[surface]) < 4.5,
    ),
  ).toEqual([]);
});

test('text on any swatch reaches 4.5:1', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => {
      expect(calculateContrastRatio(hex, getContrastingTextColor(hex))).toBeGreaterThanOrEqual(4.5);
    }),
  );
});
