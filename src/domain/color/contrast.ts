import { calculateLuminance, convertHexToLinearRgb } from './srgb';

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, 1–21. */
export function calculateContrastRatio(firstHex: string, secondHex: string): number {
  const first = calculateLuminance(convertHexToLinearRgb(firstHex)) + 0.05;
  const second = calculateLuminance(convertHexToLinearRgb(secondHex)) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Returns black or white, whichever contrasts more with `backgroundHex` (always at least 4.58:1). */
export function getContrastingTextColor(backgroundHex: string): '#000000' | '#FFFFFF' {
  // The two ratios multiply to 21, so black wins when its ratio exceeds the square root.
  return calculateContrastRatio(backgroundHex, '#000000') > Math.sqrt(21) ? '#000000' : '#FFFFFF';
}
