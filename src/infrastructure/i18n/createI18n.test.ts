import { createI18n, RESOURCES } from './createI18n';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell its count out, so `count` is not compared there. */
function listPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(RESOURCES[language].translation).map(([key, message]) => [
      key,
      [...new Set(message.match(/{{\w+/g))]
        .filter(name => name !== '{{count' || !key.endsWith('_one'))
        .sort(),
    ]),
  );
}

test.each(['es', 'de', 'fr', 'pt', 'it'])(
  '%s has the same keys and placeholders as English',
  language => {
    expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
  },
);

test('French uses the singular for zero', () => {
  expect(createI18n('fr').t('markers.markerCount', { count: 0 })).toBe('0 marqueur');
});
