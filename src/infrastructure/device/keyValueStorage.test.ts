import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getMany(keys) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, 'value']));
    },
  }),
}));

test('reads more keys than SQLite accepts in one statement', async () => {
  const keys = Array.from({ length: 1234 }, (_, index) => `key${index}`);

  expect(Object.keys(await keyValueStorage.getMany(keys))).toEqual(keys);
});
