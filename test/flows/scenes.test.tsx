import { screen } from '@testing-library/react-native';
import { catalog, createOwnedMarker, HONOLULU_120 } from '../support/markers';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

const PROMPT = 'Add markers to build palettes';
const THREE_MARKER_IDS = HONOLULU_120.markerIds.slice(10, 13);

function renderGallery(options = {}) {
  return renderApp({
    initialRoute: 'SceneGallery',
    ownedMarkerIds: HONOLULU_120.markerIds,
    ...options,
  });
}

test('finds a scene by its title', async () => {
  const { user } = await renderGallery();

  await user.paste(screen.getByRole('searchbox'), 'autumn');

  expect(getButton(/of \d colours/)).toHaveTextContent(/Autumn path/);
});

test('finds a scene by a role in the language of the app', async () => {
  const { user } = await renderGallery({ settings: { language: 'de' } });

  await user.paste(screen.getByRole('searchbox'), 'Lachs');

  expect(getButton(/von \d Farben/)).toHaveTextContent(/Sushi/);
});

test('lists only the scenes of the selected category', async () => {
  const { user } = await renderGallery();

  await user.press(screen.getByRole('radio', { name: 'Animals' }));

  expect(screen.getByText('Red fox')).toBeOnTheScreen();
  expect(screen.queryByText('Alpine lake')).not.toBeOnTheScreen();
});

test('resets the query and the category from the no-result state', async () => {
  const { user } = await renderGallery();
  await user.press(screen.getByRole('radio', { name: 'Food' }));
  await user.paste(screen.getByRole('searchbox'), 'tiger');

  await user.press(getButton('Show all'));

  expect(screen.getByText('Alpine lake')).toBeOnTheScreen();
});

test('shows full coverage when the whole catalog is owned', async () => {
  await renderGallery({ ownedMarkerIds: catalog.inks.map(({ id }) => id) });

  expect(getButton(/Alpine lake/)).toHaveTextContent(/6 of 6 colours/);
});

test('shows no prompt with three usable markers', async () => {
  await renderGallery({ ownedMarkerIds: THREE_MARKER_IDS });

  expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
});

test('prompts for markers when one of three is dried out', async () => {
  const ownedMarkers = THREE_MARKER_IDS.map((markerId, index) =>
    createOwnedMarker(markerId, { inkLevel: index === 0 ? 'dry' : 'full' }),
  );

  await renderGallery({ userData: { ownedMarkers } });

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

test('lists scenes without coverage when no marker is owned', async () => {
  await renderGallery({ ownedMarkerIds: [] });

  expect(getButton(/Alpine lake/)).toHaveTextContent('Alpine lake');
});

test('opens a scene in the palette editor', async () => {
  const { user } = await renderGallery();

  await user.press(getButton(/Alpine lake/));

  expect(getButton('Regenerate')).toBeOnTheScreen();
});
