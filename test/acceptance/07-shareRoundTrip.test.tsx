import { screen } from '@testing-library/react-native';
import { listEditorCodes } from '../support/paletteQueries';
import { createSavedPalette, STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

test('returns the same codes after sharing, deleting and importing a palette', async () => {
  const codes = ['B24', 'YR04', 'E29', 'G28'];
  const { user, services } = await renderApp({
    initialRoute: 'Palettes',
    ownedMarkerIds: STARTER_MARKER_IDS,
    userData: { palettes: [createSavedPalette(codes)] },
  });
  await user.press(getButton('More options: Harbour'));
  await user.press(getButton('Share as text'));
  const [[sharedText]] = services.share.shareText.mock.calls;
  await user.press(getButton('More options: Harbour'));
  await user.press(getButton('Delete'));
  await screen.findByText('No palettes yet');

  await user.press(getButton('Import a palette'));
  await user.paste(screen.getByLabelText('Palette text'), sharedText);
  await user.press(getButton('Import'));

  expect(listEditorCodes()).toEqual(codes);
});
