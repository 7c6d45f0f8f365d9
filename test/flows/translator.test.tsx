import { screen } from '@testing-library/react-native';
import { LONG_TEXT_DEBOUNCE_MS } from '../../src/presentation/components/translator/useRecipeSource';
import { catalog, getMarker, HONOLULU_120 } from '../support/markers';
import { getButton, listLabels, pressButtons } from '../support/queries';
import { advanceTime, renderApp, TABLET_SIZE } from '../support/renderApp';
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

test('labels a marker whose colour was measured', async () => {
  const { id, inkId, hex } = getMarker('ohuhu-honolulu:YR04');
  const { user } = await renderApp({
    initialRoute: 'Translator',
    ownedMarkerIds: [id],
    userData: { measuredColors: [{ inkId, hex, measuredAt: '2027-01-02T00:00:00.000Z' }] },
  });

  await user.paste(screen.getByLabelText('Recipe text'), 'Copic E11');

  expect(screen.getByText('Ohuhu · Measured')).toBeOnTheScreen();
});

describe('a long text that replaces a short one', () => {
  async function pasteLongText() {
    const { user } = await translateText('Copic E11');
    await user.press(getButton('Edit the recipe text'));
    await user.paste(
      screen.getByLabelText('Recipe text'),
      `${'Blend it well. '.repeat(200)}Copic E13`,
    );
  }

  test('shows progress', async () => {
    await pasteLongText();

    expect(screen.getByText('Reading the recipe…')).toBeOnTheScreen();
  });

  test('is translated after the debounce interval', async () => {
    await pasteLongText();

    await advanceTime(LONG_TEXT_DEBOUNCE_MS);

    expect(listSteps()).toEqual([expect.stringMatching(/^E13: /)]);
  });
});

describe('leaving the translator', () => {
  test('asks before discarding typed codes', async () => {
    const { user } = await translateText('E11, E13');

    await user.press(getButton('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not ask once the translation is saved', async () => {
    const { user } = await translateText('Skin: E11, E13');

    await pressButtons(user, 'Save as recipe', 'Save', 'Back');

    expect(screen.getByRole('tab', { name: 'Tools' })).toBeOnTheScreen();
  });

  test('does not ask about the unchanged example', async () => {
    const { user } = await openTranslator();

    await pressButtons(user, 'Try an example', 'Back');

    expect(screen.getByRole('tab', { name: 'Tools' })).toBeOnTheScreen();
  });

  test('for another tool on a tablet keeps the text', async () => {
    const { user } = await renderApp({
      initialRoute: 'Tools',
      ownedMarkerIds: ['ohuhu-honolulu:YR04'],
      windowSize: TABLET_SIZE,
    });
    await user.press(getButton(/^Recipe translator/));
    await user.paste(screen.getByLabelText('Recipe text'), 'Copic E11');

    await pressButtons(user, /^Buy check/, /^Recipe translator/);

    expect(listSteps()).toEqual([expect.stringMatching(/^E11: /)]);
  });
});
