import { screen } from '@testing-library/react-native';
import { catalog, HONOLULU_120 } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

function openTranslator(ownedMarkerIds = HONOLULU_120.markerIds) {
  return renderApp({ initialRoute: 'Translator', ownedMarkerIds });
}

async function translateText(text, ownedMarkerIds?) {
  const app = await openTranslator(ownedMarkerIds);
  await app.user.paste(screen.getByLabelText('Recipe text'), text);
  return app;
}

function listSteps() {
  return listLabels(/^[\w-]+: /);
}

test('shows each step with its marker, quality and deltaE', async () => {
  await translateText('Skin: E11 and E13');

  expect(listSteps()).toEqual([
    'E11: YR04 Pastel Peach, Ohuhu, Near identical, ΔE 1.8',
    'E13: YR33 Rose Cream, Ohuhu, Rough, ΔE 5.4',
  ]);
});

test('translates the text on the clipboard', async () => {
  const { user, services } = await openTranslator();
  await services.clipboard.writeText('Skin: E11');

  await user.press(getButton('Paste'));

  expect(screen.getByRole('heading', { name: 'Skin' })).toBeOnTheScreen();
});

test('reports an empty clipboard', async () => {
  const { user } = await openTranslator();

  await user.press(getButton('Paste'));

  expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
});

test('reads ambiguous codes in the brand that the user chooses', async () => {
  const { user } = await translateText('B02');

  await user.press(screen.getByRole('radio', { name: 'Ohuhu' }));

  expect(listSteps()).toEqual([expect.stringMatching(/^B02: B02 .* ΔE 0\.0$/)]);
});

test('switches to the old Ohuhu numbering', async () => {
  const { user } = await translateText('Ohuhu R22');

  await user.press(screen.getByRole('radio', { name: 'Old codes' }));

  expect(listSteps()).toEqual([expect.stringMatching(/^RV17: /)]);
});

test('translates an unknown code once the user has identified it', async () => {
  const { user } = await translateText('E000, E11, CG3');
  // The first match is the highlighted text, and the second is the chip.
  const [, codeChip] = screen.getAllByRole('button', { name: 'CG3' });

  await user.press(codeChip);
  await user.press(getButton(/^CG3 .*ShinHan/));

  expect(listSteps()[2]).toMatch(/^CG3: /);
});

describe('after replacing a marker', () => {
  async function replaceFirstMarker() {
    const app = await translateText('E11, E13', ['ohuhu-honolulu:YR04', 'ohuhu-honolulu:YR33']);
    await app.user.press(getButton(/^E11: /));
    await app.user.press(getButton(/^YR33 /));
    return app;
  }

  test('warns about the reversed step', async () => {
    await replaceFirstMarker();

    expect(
      screen.getByText('YR04 is lighter than YR33, but this step should be darker.'),
    ).toBeOnTheScreen();
  });

  test('restores the best match on request', async () => {
    const { user } = await replaceFirstMarker();

    await user.press(getButton('Back to the best matches'));

    expect(listSteps()[0]).toMatch(/^E11: YR04 /);
  });
});

test('adds the marker for a missing step to the wishlist', async () => {
  const { user, services } = await translateText('E11', ['ohuhu-honolulu:120']);

  await user.press(screen.getByRole('checkbox', { name: /YR02/ }));

  expect((await readUserData(services)).wishlistItems).toMatchObject([
    { markerId: 'ohuhu-honolulu:YR02' },
  ]);
});

test('saves a translation as a recipe', async () => {
  const { user, services } = await translateText('Skin: E11, B29', ['ohuhu-honolulu:YR04']);

  await user.press(getButton('Save as recipe'));
  await user.press(getButton('Save'));

  expect((await readUserData(services)).recipes).toMatchObject([
    {
      title: 'Skin',
      markerIds: ['ohuhu-honolulu:YR04'],
      sourceBrandId: 'copic',
      steps:
        'Skin\n1. Ohuhu YR04 for Copic E11\n2. No marker yet for Copic B29\n\nOriginal recipe\nSkin: E11, B29',
    },
  ]);
});

test('opens the easel', async () => {
  const { user, services } = await translateText('E11');

  await user.press(getButton('Easel'));

  expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

test('restores cleared text with Undo', async () => {
  const { user } = await translateText('E11, E13');

  await user.press(getButton('Clear the text'));
  await user.press(getButton('Undo'));

  expect(listSteps()).toHaveLength(2);
});

test('names the limit for a text that is too long', async () => {
  await translateText('E11 '.repeat(25_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/longer than 100,000 characters/);
});

test('names the limit for a recipe with too many markers', async () => {
  await translateText(
    catalog.inks
      .slice(0, 201)
      .map(({ code }) => code)
      .join(', '),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/more than 200 markers/);
});

test('offers to add markers to an empty collection', async () => {
  await openTranslator([]);

  expect(getButton('Add markers')).toBeOnTheScreen();
});
