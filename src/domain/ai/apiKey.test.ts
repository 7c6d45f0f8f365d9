import { findApiKeyError } from './apiKey';

test.each(['test-key_1', 'AB.test/key+1==', ' test-key\r\n'])('accepts %j', text => {
  expect(findApiKeyError(text)).toBeUndefined();
});

test.each(['Bearer test-key', '"test-key"', 'KEY=test-key', 'test\nkey', 'test\u200Bkey', 'test…'])(
  'rejects the characters of %j',
  text => {
    expect(findApiKeyError(text)).toBe('invalidCharacters');
  },
);

test('rejects blank text', () => {
  expect(findApiKeyError(' \n')).toBe('empty');
});

test('rejects more than 500 characters', () => {
  expect(findApiKeyError('k'.repeat(501))).toBe('tooLong');
});
