import fc from 'fast-check';
import { createTestMarker, getMarker } from '../../../test/support/markers';
import { createChartHtml } from './chartHtml';
import { createBlankPageSvg, createFilledPageSvg } from './chartSvg';
import { escapeXml, unescapeXml } from './xmlText';

const BLUE = getMarker('copic-sketch:B24');
const PAGE = {
  paperSize: 'a4',
  markers: [BLUE],
  hasBrandLabels: true,
  title: 'My markers',
  subtitle: '1 colour',
  footer: 'Page 1 of 1',
};
const markupText = fc.string({
  unit: fc.constantFrom('<b>', '</text>', '</title>', '<!--', '&', '&#60;', '"', "'", 'a'),
  minLength: 1,
});

function listTagsWithText(text) {
  const markers = [createTestMarker('#E04F5F', { code: text, name: text, brandName: text })];
  const svg = createFilledPageSvg({ ...PAGE, markers, title: text }, 'Measured');
  return createChartHtml(text, 'a4', [svg]).match(/<[^\s>]*/g);
}

test('fills a box with the colour of its marker', () => {
  expect(createFilledPageSvg(PAGE, 'Measured')).toContain(`fill="${BLUE.hex}"`);
});

test('labels a measured colour', () => {
  const markers = [{ ...BLUE, isMeasured: true }];

  expect(createFilledPageSvg({ ...PAGE, markers }, 'Measured')).toMatch(/>B24\*<.*>\* Measured</);
});

test('prints no ink colour on a blank page', () => {
  expect(createBlankPageSvg(PAGE, 1)).not.toContain(BLUE.hex);
});

test('prints four corner marks on a blank page', () => {
  expect(createBlankPageSvg(PAGE, 1).match(/<circle/g)).toHaveLength(4);
});

test('truncates a name that would reach the next box', () => {
  const markers = [{ ...BLUE, name: 'a'.repeat(80) }];

  expect(createBlankPageSvg({ ...PAGE, markers }, 1)).toMatch(/>a{20,30}…</);
});

test('creates no markup from user text', () => {
  fc.assert(
    fc.property(markupText, text => {
      expect(listTagsWithText(text)).toEqual(listTagsWithText('plain'));
    }),
  );
});

test('restores any escaped text', () => {
  fc.assert(
    fc.property(markupText, text => {
      expect(unescapeXml(escapeXml(text))).toBe(text);
    }),
  );
});
