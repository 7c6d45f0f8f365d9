import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import { SNACKBAR_DURATION_MS } from '../../src/presentation/components/app/Snackbar';
import { createFakeServices } from '../fakes/fakeServices';
import { tapPhoto } from '../support/gestures';
import { createFlatPng } from '../support/images';
import { pressAndroidBack } from '../support/nativeEvents';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const MARKER_ID = 'copic-sketch:B24';

function openMarkerDetail() {
  return renderApp({
    initialRoute: 'MarkerDetail',
    params: { markerId: MARKER_ID },
    ownedMarkerIds: [MARKER_ID],
  });
}

async function openNoteSheet(note = '') {
  const app = await openMarkerDetail();
  await app.user.press(getButton('Refill note'));
  await app.user.paste(screen.getByLabelText('Note'), note);
  return app;
}

beforeEach(() => jest.clearAllMocks());

test('offers to try again when a screen throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.clock.getCurrentDate.mockImplementation(() => {
    throw new Error('getCurrentDate failed during render');
  });
  const { user } = await renderApp({ services, initialRoute: 'Ideas' });
  services.clock.getCurrentDate.mockReturnValue(new Date(2027, 0, 8));
  logError.mockRestore();

  await user.press(getButton('Try again'));

  expect(await screen.findByRole('heading', { name: 'Ideas' })).toBeOnTheScreen();
});

test('applies the chosen theme to the system views', async () => {
  const { user, services } = await renderApp({ initialRoute: 'Settings' });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.systemAppearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('pressing the selected tab scrolls it to the top', async () => {
  const { user } = await renderApp({ initialRoute: 'Tools' });

  await user.press(screen.getByRole('tab', { name: 'Tools' }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

test('returning to a tab keeps its scroll position', async () => {
  const { user } = await renderApp({ initialRoute: 'Tools' });

  await user.press(screen.getByRole('tab', { name: 'Match' }));
  await user.press(screen.getByRole('tab', { name: 'Tools' }));

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    test('closes a sheet and leaves its screen open', async () => {
      await openNoteSheet();

      await pressAndroidBack();

      expect(screen.queryByLabelText('Note')).toBeNull();
      expect(getButton('Refill note')).toBeOnTheScreen();
    });

    test('closes a dialog before the sheet beneath it', async () => {
      const { user } = await openNoteSheet('Refilled');
      await user.press(getButton('Cancel'));

      await pressAndroidBack();

      expect(screen.getByDisplayValue('Refilled')).toBeOnTheScreen();
    });
  });
}

describe('a screen reader', () => {
  test('announces the title of a sheet', async () => {
    await openNoteSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Refill note');
  });

  test('announces the error of a field', async () => {
    const { user } = await openNoteSheet('x'.repeat(201));

    await user.press(getButton('Save'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at most 200 characters',
    );
  });

  test('gets more time to reach Undo', async () => {
    const { user, services } = await openMarkerDetail();
    services.screenReader.isEnabled.mockResolvedValue(true);

    await user.press(screen.getByRole('switch', { name: 'In my collection' }));
    await advanceTime(2 * SNACKBAR_DURATION_MS);

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('skips the sheet beneath a dialog', async () => {
    const { user } = await openNoteSheet('Refilled');

    await user.press(getButton('Cancel'));

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('haptic feedback', () => {
  test('confirms a selected segment', async () => {
    const { user, services } = await renderApp({ initialRoute: 'Settings' });

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(services.haptics.triggerSelection).toHaveBeenCalledTimes(1);
  });

  test('confirms a sampled color', async () => {
    const { user, services } = await renderApp({ initialRoute: 'Match' });
    services.imagePicker.enqueueImage(createFlatPng('#3A7BD5'));
    await user.press(getButton('Choose a photo'));

    await tapPhoto();

    expect(services.haptics.triggerImpact).toHaveBeenCalledTimes(1);
  });
});
