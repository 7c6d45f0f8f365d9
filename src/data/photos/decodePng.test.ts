import { crc32, deflateSync } from 'node:zlib';
import { encode } from 'fast-png';
import { createFlatPng } from '../../../test/support/images';
import { sampleLinearRgb } from '../../domain/color/pixelImage';
import { convertLinearRgbToHex } from '../../domain/color/srgb';
import { decodePng } from './decodePng';

const DISPLAY_P3_COLORANTS = {
  rXYZ: [0.51512, 0.2412, -0.00105],
  gXYZ: [0.29198, 0.69225, 0.04189],
  bXYZ: [0.1571, 0.06657, 0.78407],
};
const SRGB_COLORANTS = {
  rXYZ: [0.43607, 0.22249, 0.01392],
  gXYZ: [0.38515, 0.71687, 0.09708],
  bXYZ: [0.14307, 0.06061, 0.7141],
};
const IHDR_END_OFFSET = 33;

function encodeInt32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(value | 0);
  return bytes;
}

function createIccProfile(colorants) {
  const tags = Object.entries(colorants);
  const dataOffset = 132 + 12 * tags.length;
  const tagTable = tags.flatMap(([signature], index) => [
    Buffer.from(signature),
    encodeInt32(dataOffset + 20 * index),
    encodeInt32(20),
  ]);
  const tagData = tags.flatMap(([, xyz]) => [
    Buffer.from('XYZ \0\0\0\0'),
    ...xyz.map(value => encodeInt32(Math.round(value * 65536))),
  ]);
  return Buffer.concat([Buffer.alloc(128), encodeInt32(tags.length), ...tagTable, ...tagData]);
}

function embedProfile(png, colorants) {
  const chunk = Buffer.concat([
    Buffer.from('iCCPprofile\0\0'),
    deflateSync(createIccProfile(colorants)),
  ]);
  return Uint8Array.from(
    Buffer.concat([
      png.subarray(0, IHDR_END_OFFSET),
      encodeInt32(chunk.length - 4),
      chunk,
      encodeInt32(crc32(chunk)),
      png.subarray(IHDR_END_OFFSET),
    ]),
  );
}

function readCenterHex(png, decodeBytes = decodePng) {
  return convertLinearRgbToHex(sampleLinearRgb(decodeBytes(png), { x: 0.5, y: 0.5 }));
}

test('converts Display P3 to sRGB', () => {
  const p3Channels = [0.81349, 0.34975, 0.38499].map(channel => Math.round(channel * 65535));
  const png = encode({
    width: 1,
    height: 1,
    depth: 16,
    channels: 3,
    data: Uint16Array.from(p3Channels),
  });

  expect(readCenterHex(embedProfile(png, DISPLAY_P3_COLORANTS))).toBe('#E04F5F');
});

test('leaves colours with an sRGB profile unchanged', () => {
  expect(readCenterHex(embedProfile(createFlatPng('#E04F5F'), SRGB_COLORANTS))).toBe('#E04F5F');
});

test('reads 16-bit RGBA', () => {
  const png = encode({
    width: 1,
    height: 1,
    depth: 16,
    channels: 4,
    data: Uint16Array.of(0xe0e0, 0x4f4f, 0x5f5f, 0xffff),
  });

  expect(readCenterHex(png)).toBe('#E04F5F');
});

test('reads a grey image whose profile has no colorants', () => {
  const png = encode({ width: 1, height: 1, channels: 1, data: Uint8Array.of(0x80) });

  expect(readCenterHex(embedProfile(png, {}))).toBe('#808080');
});

test("works with Expo's UTF-8-only TextDecoder", () => {
  const nodeTextDecoder = global.TextDecoder;
  global.TextDecoder = jest.requireActual('expo/src/winter/TextDecoder').TextDecoder;
  let isolatedModule;
  jest.isolateModules(() => {
    isolatedModule = require('./decodePng');
  });
  global.TextDecoder = nodeTextDecoder;

  expect(readCenterHex(createFlatPng('#E04F5F'), isolatedModule.decodePng)).toBe('#E04F5F');
});
