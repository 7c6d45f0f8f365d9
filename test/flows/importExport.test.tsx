import { fireEvent, screen } from '@testing-library/react-native';
import { pickImportFile } from '../support/collectionImport';
import { catalog, createOwnedMarker } from '../support/markers';
import { getButton } from '../support/queries';
import { advanceTime, renderApp, TABLET_SIZE } from '../support/renderApp';
import { readUserData } from '../support/storage';

const OWNED_B24 = { ownedMarkerIds: ['copic-ciao:B24'] };

describe('importing', () => {
  test('deletes the copy of the picked file', async () => {
    const { services } = await pickImportFile('Ciao: B24');

    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('previews a list from the clipboard', async () => {
    const { user, services } = await renderApp({ initialRoute: 'ImportExport' });
    await services.clipboard.writeText('Ciao: B24');

    await user.press(getButton(/^Paste a list/));

    expect(await screen.findByLabelText('B24 Sky, Copic, Ciao')).toBeOnTheScreen();
  });

  test('returns to the detail pane of Tools on a tablet', async () => {
    const { user, services } = await renderApp({ initialRoute: 'Tools', windowSize: TABLET_SIZE });
    await services.clipboard.writeText('Ciao: B24');

    await user.press(getButton(/^Import and export/));
    await user.press(getButton(/^Paste a list/));
    await user.press(await screen.findByRole('button', { name: 'Import 1 marker' }));

    expect(getButton('Save as a file')).toBeOnTheScreen();
  });

  test('stores nothing when the preview is closed', async () => {
    const { user, services } = await pickImportFile('Ciao: B24');

    await user.press(getButton('Back'));

    expect((await readUserData(services)).ownedMarkers).toEqual([]);
  });

  test('shows how an owned marker will change', async () => {
    await pickImportFile('Ciao: B24 (dry)', OWNED_B24);

    expect(screen.getByText('Changes to: Dried out')).toBeOnTheScreen();
  });

  test('reports a change to an owned marker as an update', async () => {
    const { user } = await pickImportFile('Ciao: B24 (dry)', OWNED_B24);

    await user.press(getButton('Update 1 marker'));

    expect(screen.getByText('1 marker updated')).toBeOnTheScreen();
  });

  test('is undone as a whole', async () => {
    const text = 'Ciao: B24 (dry), E00\nCustom: Acme, A1, #112233';
    const { user, services } = await pickImportFile(text, OWNED_B24);

    await user.press(getButton('Add 2, update 1'));
    await user.press(getButton('Undo'));

    expect(await readUserData(services)).toMatchObject({
      ownedMarkers: [createOwnedMarker('copic-ciao:B24')],
      customMarkers: [],
    });
  });

  test('asks once for a missing brand', async () => {
    const { user } = await pickImportFile('B24\nE00');

    await user.press(getButton(/^Which brand/));
    await user.press(screen.getByRole('radio', { name: 'Copic' }));

    expect(getButton('Import 2 markers')).toBeEnabled();
  });

  test('assumes the series that the user owns most of', async () => {
    await pickImportFile('Copic: E11', {
      ownedMarkerIds: ['copic-sketch:B24', 'copic-ciao:B24', 'copic-ciao:E00'],
    });

    expect(getButton(/^Copic series/)).toHaveTextContent(/Ciao$/);
  });

  test('lets the user change the assumed series', async () => {
    const { user } = await pickImportFile('Copic: B24');

    await user.press(getButton(/^Copic series/));
    await user.press(screen.getByRole('radio', { name: 'Classic' }));

    expect(screen.getByLabelText('B24 Sky, Copic, Classic')).toBeOnTheScreen();
  });

  test('lets the user switch to old Ohuhu codes', async () => {
    const { user } = await pickImportFile('Ohuhu Honolulu: R22');

    await user.press(screen.getByRole('switch', { name: 'Old Ohuhu codes' }));

    expect(screen.getByLabelText('RV17 Pink, Ohuhu, Honolulu')).toBeOnTheScreen();
  });

  test.each([
    ['the size limit', new Uint8Array(6 * 1024 * 1024), /larger than 5 MB/],
    ['the row limit', `code${'\nB24'.repeat(50_001)}`, /more than 50,000 rows/],
    ['the encoding', new Uint8Array([0xff, 0xfe, 0x41, 0]), /save it as “CSV UTF-8”/],
  ])('names %s when it refuses a file', async (_, content, expectedMessage) => {
    await pickImportFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('rejected rows', () => {
  const UNKNOWN_BRAND_CSV = 'brand,code,hex,ink\nAcme,A1,#112233,low';

  test('with a hex value become custom markers with their ink level', async () => {
    const { user, services } = await pickImportFile(UNKNOWN_BRAND_CSV);

    await user.press(getButton('Add as custom marker'));
    await user.press(getButton('Import 1 marker'));

    const { customMarkers, ownedMarkers } = await readUserData(services);
    expect(customMarkers).toMatchObject([{ brandName: 'Acme', code: 'A1', hex: '#112233' }]);
    expect(ownedMarkers).toMatchObject([{ markerId: customMarkers[0].id, inkLevel: 'low' }]);
  });

  test('become custom markers all at once', async () => {
    const { user } = await pickImportFile(`${UNKNOWN_BRAND_CSV}\nAcme,A2,#445566,`);

    await user.press(getButton('Add 2 as custom markers'));

    expect(getButton('Import 2 markers')).toBeEnabled();
  });

  test('without a hex value offer no custom marker', async () => {
    await pickImportFile('brand,code\nAcme,A1');

    expect(screen.getByText('Line 2')).toBeOnTheScreen();
    expect(screen.queryByText('Add as custom marker')).toBeNull();
  });

  test('without a brand are completed in the editor', async () => {
    const { user, services } = await pickImportFile('code,hex\nA1,#112233');

    await user.press(getButton('Add as custom marker'));
    fireEvent.changeText(screen.getByLabelText('Brand'), 'Acme');
    await advanceTime(0);
    await user.press(getButton('Save'));

    expect((await readUserData(services)).customMarkers).toMatchObject([
      { brandName: 'Acme', code: 'A1', hex: '#112233' },
    ]);
    expect(screen.getByRole('tab', { name: 'Rejected, 0' })).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  function openExport() {
    return renderApp({ initialRoute: 'ImportExport', ...OWNED_B24 });
  }

  test('saves a dated CSV file', async () => {
    const { user, services } = await openExport();

    await user.press(getButton('Save as a file'));

    const [{ fileName, bytes }] = services.documentPicker.savedFiles;
    expect(fileName).toBe('nibwise-markers-2027-01-08.csv');
    expect(Buffer.from(bytes).toString()).toContain('Copic,Ciao,B24,Sky,');
  });

  test('shares CSV as a file', async () => {
    const { user, services } = await openExport();

    await user.press(getButton('Share'));

    const [path] = services.fileSystem.listFilePaths();
    expect(services.share.shareFile).toHaveBeenCalledWith({ path, mimeType: 'text/csv' });
  });

  test('shares a text list as a message', async () => {
    const { user, services } = await openExport();

    await user.press(screen.getByRole('radio', { name: 'Text list' }));
    await user.press(getButton('Share'));

    expect(services.share.shareText).toHaveBeenCalledWith('Copic Ciao (1): B24');
  });

  test('copies to the clipboard', async () => {
    const { user, services } = await openExport();

    await user.press(getButton('Copy'));

    expect(await services.clipboard.readText()).toContain('Copic,Ciao,B24,Sky,');
  });

  test('reports a large export that the clipboard dropped', async () => {
    const ownedMarkers = catalog.markers
      .slice(0, 500)
      .map(({ id }) => createOwnedMarker(id, { refillNote: 'a'.repeat(200) }));
    const { user, services } = await renderApp({
      initialRoute: 'ImportExport',
      userData: { ownedMarkers },
    });
    services.clipboard.writeText.mockResolvedValue();

    await user.press(getButton('Copy'));

    expect(screen.getByText(/^This is too much for the clipboard/)).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const { user, services } = await openExport();
    services.documentPicker.saveFile = () => Promise.reject(new Error('ENOSPC'));

    await user.press(getButton('Save as a file'));

    expect(screen.getByText(/^The export failed/)).toBeOnTheScreen();
  });

  test('offers to add markers to an empty collection', async () => {
    await renderApp({ initialRoute: 'ImportExport' });

    expect(getButton('Add markers')).toBeOnTheScreen();
  });
});
