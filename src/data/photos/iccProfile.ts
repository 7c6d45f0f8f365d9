import { type Matrix3, type Rgb, transformRgb } from '../../domain/color/srgb';

const TAG_COUNT_OFFSET = 128;
const TAG_ENTRY_LENGTH = 12;
/** An XYZ tag holds its type signature and 4 reserved bytes before the three numbers. */
const XYZ_DATA_OFFSET = 8;
const FIXED_POINT_SCALE = 65536;

/** ICC colorants are relative to D50. This is the inverse of the D50-adapted sRGB colorants. */
const XYZ_D50_TO_LINEAR_SRGB: Matrix3 = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];

/** Returns the colorant with tag `signature` in linear sRGB, or undefined when the tag is absent. */
function readColorant(profile: Uint8Array, signature: string): Rgb | undefined {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.byteLength);
  const tagCount = view.getUint32(TAG_COUNT_OFFSET);
  for (let tagIndex = 0; tagIndex < tagCount; tagIndex++) {
    const entryOffset = TAG_COUNT_OFFSET + 4 + tagIndex * TAG_ENTRY_LENGTH;
    const dataOffset = view.getUint32(entryOffset + 4) + XYZ_DATA_OFFSET;
    if (String.fromCharCode(...profile.subarray(entryOffset, entryOffset + 4)) === signature) {
      const [x, y, z] = [0, 4, 8].map(
        offset => view.getInt32(dataOffset + offset) / FIXED_POINT_SCALE,
      );
      return transformRgb(XYZ_D50_TO_LINEAR_SRGB, { r: x, g: y, b: z });
    }
  }
  return undefined;
}

/**
 * Returns the matrix from the profile's linear RGB to linear sRGB, or undefined for a profile
 * without colorants (a grey one). Tone curves are not read: Display P3 uses the sRGB curve.
 */
export function readSrgbMatrix(profile: Uint8Array): Matrix3 | undefined {
  const [red, green, blue] = ['rXYZ', 'gXYZ', 'bXYZ'].map(signature =>
    readColorant(profile, signature),
  );
  if (!red || !green || !blue) {
    return undefined;
  }
  return [
    [red.r, green.r, blue.r],
    [red.g, green.g, blue.g],
    [red.b, green.b, blue.b],
  ];
}
