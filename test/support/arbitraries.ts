import fc from 'fast-check';

export const hexArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 0xffffff }))
  .map(value => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
