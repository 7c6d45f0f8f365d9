import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { CIEDE2000_PAIRS } from '../../../test/fixtures/ciede2000Pairs';
import { hexArbitrary } from '../../../test/support/arbitraries';
import { calculateDeltaE } from './deltaE';
import { convertHexToLab } from './lab';

test.each(CIEDE2000_PAIRS)(
  '(%d, %d, %d) and (%d, %d, %d) differ by %d',
  (l1, a1, b1, l2, a2, b2, expectedDeltaE) => {
    expect(calculateDeltaE({ l: l1, a: a1, b: b1 }, { l: l2, a: a2, b: b2 })).toBeCloseTo(
      expectedDeltaE,
      4,
    );
  },
);

test('agrees with culori on sRGB colours', () => {
  fc.assert(
    fc.property(hexArbitrary, hexArbitrary, (firstHex, secondHex) => {
      expect(calculateDeltaE(convertHexToLab(firstHex), convertHexToLab(secondHex))).toBeCloseTo(
        differenceCiede2000()(firstHex, secondHex),
        5,
      );
    }),
    { numRuns: 1000 },
  );
});
