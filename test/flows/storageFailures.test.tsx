import { screen } from '@testing-library/react-native';
import { HEADER_KEY } from '../../src/data/storage/storageKeys';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton } from '../support/queries';
import { launchApp, renderApp, restartApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

test('stores a failed write when the user retries', async () => {
  const { user, services } = await renderApp({ initialRoute: 'Settings' });
  const failingWrite = jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));
  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  await screen.findByText('Your latest changes are not saved yet');

  failingWrite.mockRestore();
  await user.press(getButton('Try again'));

  expect((await readUserData(services)).settings).toMatchObject([{ theme: 'dark' }]);
});

test('opens the data when a failed read is retried', async () => {
  const { user, services } = await renderApp({ ownedMarkerIds: ['copic-sketch:B24'] });
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('EIO'));
  await restartApp(services);

  await user.press(getButton('Try again'));

  expect(await screen.findByRole('checkbox', { name: 'Owned · 1' })).toBeOnTheScreen();
});

test('asks for an update when storage has a newer schema version', async () => {
  const services = createFakeServices();
  services.storage.values.set(
    HEADER_KEY,
    JSON.stringify({ schemaVersion: 2, generationId: 'future' }),
  );

  await launchApp(services);

  expect(screen.getByText('Update Nibwise')).toBeOnTheScreen();
});
