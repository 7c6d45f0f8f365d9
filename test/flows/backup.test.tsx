import { screen } from '@testing-library/react-native';
import { createRecordKey } from '../../src/data/storage/storageKeys';
import { pressButtons } from '../support/queries';
import { launchApp, renderApp, restartApp } from '../support/renderApp';
import {
  createVersion1Services,
  readDeviceContents,
  VERSION_1_DOCUMENT,
} from '../support/version1Fixtures';

function launchSettings(services = createVersion1Services()) {
  return launchApp(services, { initialRoute: 'Settings' });
}

async function pasteDocument({ user, services }, changes) {
  await services.clipboard.writeText(
    `My backup\n${JSON.stringify({ ...VERSION_1_DOCUMENT, ...changes })}\n`,
  );
  await pressButtons(user, 'Restore a backup', 'Paste copied text');
}

function createDamagedServices() {
  const services = createVersion1Services();
  services.storage.values.set(createRecordKey('first', 'recipes', 'recipe1'), '{"truncated');
  return services;
}

test.each([
  [undefined, /only copy of your work/],
  ['2026-12-01T12:00:00.000Z', /at least a month old/],
])('reminds the user when lastBackupAt is %s', async (lastBackupAt, expectedMessage) => {
  await renderApp({ initialRoute: 'Settings', settings: { lastBackupAt } });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each(['Save to a folder', 'Share'])(
  'keeps the backup date when "%s" is not confirmed',
  async destination => {
    const { user, services } = await renderApp({ initialRoute: 'Settings' });
    jest.spyOn(services.documentPicker, 'saveFile').mockResolvedValue('cancelled');

    await pressButtons(user, /^Back up to a zip file/, destination);

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  },
);

test('reports an unreadable photo before saving', async () => {
  const { user, services } = await launchSettings();
  await services.fileSystem.deletePath('/documents/photos/first/diary1.jpg');

  await pressButtons(user, /^Back up to a zip file/);

  expect(await screen.findByText('1 photo could not be read')).toBeOnTheScreen();
});

test('says when the clipboard did not keep the text', async () => {
  const { user, services } = await launchSettings();
  services.clipboard.writeText.mockResolvedValue();

  await pressButtons(user, /^Copy as text/);

  expect(await screen.findByText(/too large for the clipboard/)).toBeOnTheScreen();
});

test('keeps the photos on the device when restoring its own copied text', async () => {
  const { user, services } = await launchSettings();
  const { photos } = await readDeviceContents(services);

  await pressButtons(
    user,
    /^Copy as text/,
    'Restore a backup',
    'Paste copied text',
    'Replace my data',
  );
  await screen.findByText('Backup restored');

  expect((await readDeviceContents(services)).photos).toEqual(photos);
});

test('says how many photos a text restore would lose', async () => {
  await pasteDocument(await launchSettings(), { diaryEntries: [] });

  expect(await screen.findByText(/^2 photos on this device .* will be lost/)).toBeOnTheScreen();
});

test('compares the backup with the current data before replacing it', async () => {
  await pasteDocument(await launchSettings(), { ownedMarkers: [] });

  expect(await screen.findByLabelText('Markers: 5 now, 0 after')).toBeOnTheScreen();
});

test('explains a backup from a newer version', async () => {
  await pasteDocument(await launchSettings(), { schemaVersion: 2 });

  expect(await screen.findByText(/made by a newer version of Nibwise/)).toBeOnTheScreen();
});

test('leaves no record or file after erasing', async () => {
  const { user, services } = await launchApp(createVersion1Services());

  await pressButtons(user, 'Settings', 'Erase all data', 'Erase everything');
  await screen.findByText('Choose my markers');

  expect(
    [...services.storage.values.keys(), ...services.fileSystem.listFilePaths()].filter(
      name => name !== 'header',
    ),
  ).toEqual([]);
});

test('names the records that could not be read', async () => {
  await launchApp(createDamagedServices());

  expect(screen.getByText(/^Affected: Recipes \(1\)/)).toBeOnTheScreen();
});

test('keeps a damaged value and its photo after the notice is acknowledged', async () => {
  const { user, services } = await launchApp(createDamagedServices());

  await pressButtons(user, 'Got it');
  await restartApp(services);

  expect([...services.storage.values.values()]).toContain('{"truncated');
  expect(services.fileSystem.listFilePaths()).toContain('/documents/photos/first/recipe1.jpg');
});
