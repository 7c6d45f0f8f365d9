import { screen } from '@testing-library/react-native';
import { pickImportFile } from '../support/collectionImport';
import { getButton } from '../support/queries';
import { readUserData } from '../support/storage';

const CSV_TEXT = [
  'brand,series,code,name,hex,ink_level,refill_note',
  'Copic,Sketch,B24,,,full,',
  'Copic,Sketch,ZZ99,,,full,',
  'Ohuhu,Honolulu,R210,,,low,Order soon',
].join('\n');

test('imports the rows with known codes', async () => {
  const { user, services } = await pickImportFile(CSV_TEXT);

  await user.press(getButton('Import 2 markers'));

  expect(screen.getByText('2 markers imported · 1 row rejected')).toBeOnTheScreen();
  expect((await readUserData(services)).ownedMarkers).toMatchObject([
    { markerId: 'copic-sketch:B24', inkLevel: 'full' },
    { markerId: 'ohuhu-honolulu:R210', inkLevel: 'low', refillNote: 'Order soon' },
  ]);
});

test('reports the unknown code with its line number', async () => {
  const { user } = await pickImportFile(CSV_TEXT);

  await user.press(screen.getByRole('tab', { name: 'Rejected, 1' }));

  expect(screen.getByText('Line 3')).toBeOnTheScreen();
  expect(
    screen.getByText('The code “ZZ99” is not in the catalogue for this brand.'),
  ).toBeOnTheScreen();
});
