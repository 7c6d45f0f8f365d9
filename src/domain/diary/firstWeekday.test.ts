import { getFirstWeekday } from './firstWeekday';

test.each(['en-US', 'es-MX', 'fr-CA', 'pt', 'pt-BR'])(
  'starts the week on Sunday in %s',
  localeTag => {
    expect(getFirstWeekday(localeTag)).toBe(0);
  },
);

test.each(['en', 'en-GB', 'es-ES', 'de', 'fr-FR', 'it'])(
  'starts the week on Monday in %s',
  localeTag => {
    expect(getFirstWeekday(localeTag)).toBe(1);
  },
);
