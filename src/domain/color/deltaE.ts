import type { Lab } from './lab';

// Hermes resolves `Math.x` through the global object on every call; module constants are cheaper.
const { atan2, cos, exp, PI, sin, sqrt } = Math;
const DEGREE = PI / 180;
const POWER_7_OF_25 = 25 ** 7;

/** Returns sqrt(C⁷ / (C⁷ + 25⁷)), which rises from 0 for greys to 1 for saturated colours. */
function calculateChromaWeight(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const power7 = cube * cube * chroma;
  return sqrt(power7 / (power7 + POWER_7_OF_25));
}

/** Returns the hue angle in radians, 0–2π. */
function calculateHueAngle(a: number, b: number): number {
  const angle = atan2(b, a);
  return angle < 0 ? angle + 2 * PI : angle;
}

/**
 * Returns the CIEDE2000 difference with kL = kC = kH = 1.
 * Variable names follow the symbols of Sharma, Wu and Dalal (2005).
 */
export function calculateDeltaE(firstLab: Lab, secondLab: Lab): number {
  const { l: l1, a: a1, b: b1 } = firstLab;
  const { l: l2, a: a2, b: b2 } = secondLab;

  const meanLabChroma = (sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2;
  const aScale = 1.5 - calculateChromaWeight(meanLabChroma) / 2;
  const a1Prime = a1 * aScale;
  const a2Prime = a2 * aScale;
  const c1 = sqrt(a1Prime * a1Prime + b1 * b1);
  const c2 = sqrt(a2Prime * a2Prime + b2 * b2);
  const h1 = calculateHueAngle(a1Prime, b1);
  const h2 = calculateHueAngle(a2Prime, b2);

  // When c1 or c2 is 0, hueTerm is 0 and meanH has no effect, so that case needs no branch.
  let hueDifference = h2 - h1;
  let meanH = (h1 + h2) / 2;
  if (hueDifference > PI || hueDifference < -PI) {
    hueDifference += hueDifference > 0 ? -2 * PI : 2 * PI;
    meanH += meanH < PI ? PI : -PI;
  }
  const meanC = (c1 + c2) / 2;
  const lOffset = (l1 + l2) / 2 - 50;

  const t =
    1 -
    0.17 * cos(meanH - 30 * DEGREE) +
    0.24 * cos(2 * meanH) +
    0.32 * cos(3 * meanH + 6 * DEGREE) -
    0.2 * cos(4 * meanH - 63 * DEGREE);
  const sL = 1 + (0.015 * lOffset * lOffset) / sqrt(20 + lOffset * lOffset);
  const sC = 1 + 0.045 * meanC;
  const sH = 1 + 0.015 * meanC * t;
  const blueOffset = (meanH / DEGREE - 275) / 25;
  const rT = -2 * calculateChromaWeight(meanC) * sin(60 * DEGREE * exp(-blueOffset * blueOffset));

  const lightnessTerm = (l2 - l1) / sL;
  const chromaTerm = (c2 - c1) / sC;
  const hueTerm = (2 * sqrt(c1 * c2) * sin(hueDifference / 2)) / sH;
  return sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rT * chromaTerm * hueTerm,
  );
}
