import { fireEvent, screen } from '@testing-library/react-native';
import { createFlatPng } from '../support/images';
import { getButton, listLabels } from '../support/queries';
import { createRecipe } from '../support/recipes';
import { advanceTime, renderApp, TABLET_SIZE } from '../support/renderApp';
import { readUserData } from '../support/storage';

function openRecipes(recipes, options = {}) {
  return renderApp({
    initialRoute: 'Recipes',
    ownedMarkerIds: ['copic-sketch:E15'],
    userData: { recipes },
    ...options,
  });
}

async function openDetail(recipe = createRecipe(), options = {}) {
  const app = await openRecipes([recipe], options);
  await app.user.press(getButton(/^Warm skin/));
  return app;
}

async function openEditor() {
  const app = await openDetail();
  await app.user.press(getButton('Edit'));
  return app;
}

/** Presses Save and returns the first stored recipe. */
async function saveRecipe({ user, services }) {
  await user.press(getButton('Save'));
  await advanceTime(0);
  return (await readUserData(services)).recipes[0];
}

async function addPhoto({ user, services }) {
  services.imagePicker.enqueueImage(createFlatPng('#C8353F'));
  await user.press(getButton('Add a photo'));
  await user.press(getButton('Choose a photo'));
  await screen.findByRole('button', { name: 'Change photo' });
}

test('lists a new recipe after it is saved', async () => {
  const app = await openRecipes([]);

  await app.user.press(getButton('Write a recipe'));
  await app.user.paste(screen.getByLabelText('Title'), 'Copper');
  await saveRecipe(app);

  expect(getButton(/^Copper/)).toBeOnTheScreen();
});

test.each([
  ['a blank title', 'Title', ' ', 'Give the recipe a title'],
  ['a title above the limit', 'Title', 'x'.repeat(81), 'Use at most 80 characters'],
  ['steps above the limit', 'Steps', 'x'.repeat(10_001), 'Use at most 10,000 characters'],
])('rejects %s', async (_kind, label, text, expected) => {
  const app = await openEditor();

  await app.user.paste(screen.getByLabelText(label), text);
  await saveRecipe(app);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('appends a marker from the picker', async () => {
  const app = await openEditor();

  await app.user.press(getButton('Add markers'));
  await app.user.press(getButton(/^E15 /));
  await app.user.press(getButton(/^Done/));

  expect((await saveRecipe(app)).markerIds).toEqual([
    'copic-sketch:E11',
    'copic-sketch:E13',
    'copic-sketch:E15',
  ]);
});

test.each([
  ['Move E11 later', ['copic-sketch:E13', 'copic-sketch:E11']],
  ['Remove E11', ['copic-sketch:E13']],
])('stores the markers after "%s"', async (action, expected) => {
  const app = await openEditor();

  await app.user.press(getButton(/^E11 /));
  await app.user.press(getButton(action));

  expect((await saveRecipe(app)).markerIds).toEqual(expected);
});

test('stores the source brand', async () => {
  const app = await openEditor();

  await app.user.press(getButton(/^Original brand/));
  await app.user.press(screen.getByRole('radio', { name: 'Ohuhu' }));

  expect((await saveRecipe(app)).sourceBrandId).toBe('ohuhu');
});

test('keeps the photo file of a saved recipe', async () => {
  const app = await openEditor();

  await addPhoto(app);
  const { photoName } = await saveRecipe(app);

  expect(app.services.fileSystem.listFilePaths()).toContainEqual(
    expect.stringContaining(photoName),
  );
});

test('deletes the file of a removed photo', async () => {
  const app = await openEditor();
  await addPhoto(app);
  await saveRecipe(app);

  await app.user.press(getButton('Edit'));
  await app.user.press(getButton('Change photo'));
  await app.user.press(getButton('Remove photo'));
  await saveRecipe(app);

  expect(app.services.fileSystem.listFilePaths()).toEqual([]);
});

test('closes only the editor when Save is pressed twice', async () => {
  await openEditor();

  fireEvent.press(getButton('Save'));
  fireEvent.press(getButton('Save'));
  await advanceTime(0);

  expect(getButton('Delete recipe')).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  const { user } = await openEditor();

  await user.paste(screen.getByLabelText('Steps'), 'Dark to light');
  await user.press(getButton('Cancel'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('filters the list by the search query', async () => {
  const { user } = await openRecipes([
    createRecipe(),
    createRecipe({ id: 'recipe2', title: 'Copper' }),
  ]);

  await user.paste(screen.getByRole('searchbox'), 'copper');

  expect(listLabels(/, 2 markers$/)).toEqual(['Copper, 2 markers']);
});

test('returns to the list after a deletion', async () => {
  const { user } = await openDetail();

  await user.press(getButton('Delete recipe'));

  expect(getButton('Write a recipe')).toBeOnTheScreen();
});

test('restores a deleted recipe with Undo', async () => {
  const { user, services } = await openDetail();

  await user.press(getButton('Delete recipe'));
  await user.press(getButton('Undo'));

  expect((await readUserData(services)).recipes).toEqual([createRecipe()]);
});

test('shows a marker id that the catalog lacks', async () => {
  await openDetail(createRecipe({ markerIds: ['removed-series:Z9'] }));

  expect(getButton(/^Z9 Unknown marker/)).toBeOnTheScreen();
});

test('shows the detail beside the list on a tablet', async () => {
  await openDetail(createRecipe(), { windowSize: TABLET_SIZE });

  expect(getButton(/^Warm skin/)).toBeSelected();
  expect(screen.getByText('Light to dark')).toBeOnTheScreen();
});
