import { screen } from '@testing-library/react-native';
import { pressButtons } from '../support/queries';
import { launchApp } from '../support/renderApp';
import { createVersion1Services, readDeviceContents } from '../support/version1Fixtures';

async function saveBackup() {
  const app = await launchApp(createVersion1Services());
  await pressButtons(app.user, 'Settings', /^Back up to a zip file/, 'Save to a folder');
  await screen.findByText('Backup saved');
  return app;
}

test('shows the date of a saved backup in Settings', async () => {
  await saveBackup();

  expect(screen.getByText('Last backup: 8 January 2027')).toBeOnTheScreen();
});

test('brings back markers, photos and palettes after all data is erased', async () => {
  const { user, services } = await saveBackup();
  const expectedContents = await readDeviceContents(services);
  await pressButtons(user, 'Erase all data', 'Erase everything');
  await screen.findByText('Choose my markers');

  services.documentPicker.enqueueFile(services.documentPicker.savedFiles[0].bytes);
  await pressButtons(user, 'Restore a backup', 'Choose a zip file', 'Replace my data');

  expect(await screen.findByRole('checkbox', { name: 'Owned · 5' })).toBeOnTheScreen();
  expect(await readDeviceContents(services)).toEqual(expectedContents);
});
