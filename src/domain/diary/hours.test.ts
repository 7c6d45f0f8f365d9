import fc from 'fast-check';
import { MAX_HOURS, parseHours } from './hours';

test.each(['1.5', '1,5', '1,50', ' 1.5 ', '01.5', '1.5h', '1,5 H', '1:30', '1h30', '1 h 30'])(
  'reads %p as 1.5 hours',
  text => {
    expect(parseHours(text)).toEqual({ status: 'valid', hours: 1.5 });
  },
);

test.each([
  [',5', 0.5],
  ['2.', 2],
  ['0', 0],
  ['0:20', 0.33],
])('reads %p as %p hours', (text, hours) => {
  expect(parseHours(text)).toEqual({ status: 'valid', hours });
});

test('reads blank text as no hours', () => {
  expect(parseHours('  ')).toEqual({ status: 'valid', hours: undefined });
});

test.each(['abc', '-1', '.', 'h', '1,2,3', '1,000', '1e2', '1:75', '1 5'])(
  'reports %p as malformed',
  text => {
    expect(parseHours(text)).toEqual({ status: 'malformed' });
  },
);

test('reports a value above MAX_HOURS', () => {
  expect(parseHours(`${MAX_HOURS}.01`)).toEqual({ status: 'tooLarge' });
});

test.each(['en', 'es', 'de', 'fr', 'pt', 'it'])(
  'reads back any value formatted for %s',
  language => {
    const numberFormat = new Intl.NumberFormat(language);
    fc.assert(
      fc.property(fc.nat(MAX_HOURS * 100), hundredths => {
        const hours = hundredths / 100;
        expect(parseHours(numberFormat.format(hours))).toEqual({ status: 'valid', hours });
      }),
    );
  },
);
