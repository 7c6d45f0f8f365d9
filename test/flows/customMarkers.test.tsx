import { fireEvent, screen } from '@testing-library/react-native';
import { tapPhoto } from '../support/gestures';
import { createFlatPng } from '../support/images';
import { createOwnedMarker } from '../support/markers';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const ROSE = { id: 'custom:rose', brandName: 'Acme', code: 'A1', name: 'Rose', hex: '#E04F5F' };
const OWNED_ROSE = createOwnedMarker(ROSE.id, { inkLevel: 'low', refillNote: 'Order soon' });
const MEASURED_ROSE = { inkId: ROSE.id, hex: '#D04050', measuredAt: OWNED_ROSE.addedAt };
const ROSE_FIELDS = { Brand: 'Acme', Code: 'A1', Name: 'Rose', 'Colour (hex)': 'e04f5f' };
const ROSE_PALETTE = {
  id: 'palette1',
  name: 'Roses',
  source: 'import',
  seed: 1,
  colors: [{ markerId: ROSE.id }],
  createdAt: OWNED_ROSE.addedAt,
};

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
}

function openNewMarker(userData = {}) {
  return renderApp({ initialRoute: 'CustomMarkerEditor', userData });
}

/** Opens the editor from the marker's detail screen. */
async function openRose(userData = {}) {
  const app = await renderApp({
    initialRoute: 'MarkerDetail',
    params: { markerId: ROSE.id },
    userData: { customMarkers: [ROSE], ownedMarkers: [OWNED_ROSE], ...userData },
  });
  await app.user.press(getButton('Edit'));
  return app;
}

describe('a new custom marker', () => {
  test('is stored as owned', async () => {
    const { user, services } = await openNewMarker();

    await fillFields(ROSE_FIELDS);
    await user.press(getButton('Save'));

    const { customMarkers, ownedMarkers } = await readUserData(services);
    expect(customMarkers).toEqual([{ ...ROSE, id: ownedMarkers[0].markerId }]);
  });

  test('is stored once when Save is pressed twice', async () => {
    const { services } = await openNewMarker();
    await fillFields(ROSE_FIELDS);

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await advanceTime(0);

    expect((await readUserData(services)).customMarkers).toHaveLength(1);
  });

  test('is previewed while its colour is typed', async () => {
    await openNewMarker();

    await fillFields({ 'Colour (hex)': '#3a7bd5' });

    expect(screen.getByRole('img', { name: 'Preview: #3A7BD5' })).toBeOnTheScreen();
  });

  test('takes its colour from a photo', async () => {
    const { user, services } = await openNewMarker();
    services.imagePicker.enqueueImage(createFlatPng('#C8353F'));

    await user.press(getButton('Pick from a photo'));
    await user.press(getButton('Choose a photo'));
    await tapPhoto();
    await user.press(getButton('Use colour'));

    expect(screen.getByLabelText('Colour (hex)')).toHaveDisplayValue('#C8353F');
  });

  test('passes only its brand on to the next marker', async () => {
    const { user } = await openNewMarker();

    await fillFields(ROSE_FIELDS);
    await user.press(getButton('Save and next'));

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Acme');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test.each([
    [{ Brand: ' ' }, 'Enter the brand'],
    [{ Code: '' }, 'Enter the code'],
    [{ 'Colour (hex)': 'red' }, 'Enter a hex value like #3A7BD5, or pick from a photo'],
    [{ Brand: 'ACME', Code: 'a-1' }, 'You have already added Acme A1. Use another code.'],
    [{ Brand: 'copic', Code: 'b24' }, /^Copic B24 is already in the catalogue/],
  ])('is refused with %j', async (fields, expectedMessage) => {
    const { user, services } = await openNewMarker({ customMarkers: [ROSE] });

    await fillFields({ ...ROSE_FIELDS, Code: 'A2', ...fields });
    await user.press(getButton('Save'));

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect((await readUserData(services)).customMarkers).toEqual([ROSE]);
  });

  test('is not discarded without a question', async () => {
    const { user } = await openNewMarker();

    await fillFields({ Brand: 'Acme' });
    await user.press(getButton('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a custom marker', () => {
  test('updates the detail screen', async () => {
    const { user } = await openRose();

    await fillFields({ Code: 'A2' });
    await user.press(getButton('Save'));

    expect(screen.getByRole('heading', { name: 'A2' })).toBeOnTheScreen();
  });

  test('keeps its measured colour when the name changes', async () => {
    const { user, services } = await openRose({ measuredColors: [MEASURED_ROSE] });

    await fillFields({ Name: 'Old rose' });
    await user.press(getButton('Save'));

    expect(await readUserData(services)).toMatchObject({
      customMarkers: [{ name: 'Old rose' }],
      measuredColors: [MEASURED_ROSE],
    });
  });

  test('drops its measured colour when the colour changes', async () => {
    const { user, services } = await openRose({ measuredColors: [MEASURED_ROSE] });

    await fillFields({ 'Colour (hex)': '#112233' });
    await user.press(getButton('Save'));

    expect((await readUserData(services)).measuredColors).toEqual([]);
  });
});

describe('deleting a custom marker', () => {
  test('deletes its records', async () => {
    const { user, services } = await openRose({ measuredColors: [MEASURED_ROSE] });

    await user.press(getButton('Delete'));

    expect(await readUserData(services)).toMatchObject({
      customMarkers: [],
      ownedMarkers: [],
      measuredColors: [],
    });
  });

  test('closes an edited form and the detail screen behind it', async () => {
    const { user } = await openRose();

    await fillFields({ Name: 'Old rose' });
    await user.press(getButton('Delete'));

    expect(screen.getByRole('tab', { name: 'Colours' })).toBeOnTheScreen();
  });

  test('is undone with its ink level and note', async () => {
    const { user, services } = await openRose();

    await user.press(getButton('Delete'));
    await user.press(getButton('Undo'));

    expect(await readUserData(services)).toMatchObject({
      customMarkers: [ROSE],
      ownedMarkers: [OWNED_ROSE],
    });
  });

  test('only removes it from the collection while a palette holds it', async () => {
    const { user, services } = await openRose({ palettes: [ROSE_PALETTE] });

    await user.press(getButton('Delete'));

    expect(await readUserData(services)).toMatchObject({ customMarkers: [ROSE], ownedMarkers: [] });
  });

  test('explains why an unowned marker in a palette stays', async () => {
    const { user } = await openRose({ palettes: [ROSE_PALETTE], ownedMarkers: [] });

    await user.press(getButton('Delete'));

    expect(screen.getByText(/^To delete A1, first take it out/)).toBeOnTheScreen();
  });
});
