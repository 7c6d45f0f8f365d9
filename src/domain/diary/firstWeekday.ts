const SUNDAY = 0;
const MONDAY = 1;

/** Regions of the app's languages whose week starts on Sunday, from Unicode CLDR's week data. */
const SUNDAY_REGIONS = 'BR CA CO DO GT HN IN MX NI PA PE PH PR PT PY SG SV US VE ZA'.split(' ');

/** Returns the first day of the week in `localeTag`, numbered as by Date.getDay. Hermes has no Intl.Locale. */
export function getFirstWeekday(localeTag: string): number {
  const [language, ...subtags] = localeTag.split('-');
  const startsOnSunday =
    language === 'pt' || subtags.some(subtag => SUNDAY_REGIONS.includes(subtag));
  return startsOnSunday ? SUNDAY : MONDAY;
}
