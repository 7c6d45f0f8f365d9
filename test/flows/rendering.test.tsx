import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as markerText from '../../src/presentation/components/markers/markerText';
import { tapPhoto } from '../support/gestures';
import { createStripedPng } from '../support/images';
import { createLargeUserData } from '../support/largeUserData';
import { catalog } from '../support/markers';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

/** FlashList's Jest set-up lays out 100 pt rows in a 900 pt window. */
const THREE_SCREENS_OF_ROWS = 27;

const markerIds = catalog.markers.map(({ id }) => id);

/** FlashList gives the container of each mounted row an `index` prop. */
function countMountedRows() {
  return screen.root.findAll(
    node =>
      node.type === 'View' && node.props.index !== undefined && !isHiddenFromAccessibility(node),
  ).length;
}

test.each([
  { initialRoute: 'Colors' },
  { initialRoute: 'BrandSetup', params: { brandId: 'finecolour' }, viewName: 'Single markers' },
  { initialRoute: 'Palettes' },
  { initialRoute: 'SceneGallery' },
  { initialRoute: 'Recipes' },
  { initialRoute: 'Blends' },
  { initialRoute: 'ShoppingList' },
  { initialRoute: 'Ideas', viewName: 'Diary' },
])('$initialRoute mounts at most three screens of rows', async ({ viewName, ...launchOptions }) => {
  const { user } = await renderApp({ userData: createLargeUserData(), ...launchOptions });
  if (viewName) {
    await user.press(screen.getByRole('radio', { name: viewName }));
  }
  await advanceTime(1000);

  expect(countMountedRows()).toBeGreaterThan(0);
  expect(countMountedRows()).toBeLessThanOrEqual(THREE_SCREENS_OF_ROWS);
});

test('toggling a marker re-renders only its own tile', async () => {
  const { user } = await renderApp({ initialRoute: 'BrandSetup', params: { brandId: 'copic' } });
  await user.press(screen.getByRole('radio', { name: 'Single markers' }));
  await advanceTime(1000);
  // Every tile calls describeMarker once per render.
  const describeMarker = jest.spyOn(markerText, 'describeMarker');

  await user.press(screen.getByRole('checkbox', { name: /^BV01 / }));

  expect(new Set(describeMarker.mock.calls.map(([, marker]) => marker.code))).toEqual(
    new Set(['BV01']),
  );
});

test('a drag in Match does not re-render the photo', async () => {
  const { user, services } = await renderApp({ initialRoute: 'Match', ownedMarkerIds: markerIds });
  services.imagePicker.enqueueImage(createStripedPng(['#FF0000', '#0000FF']));
  await user.press(getButton('Choose a photo'));
  await tapPhoto(0.25, 0.5);
  const propsBeforeDrag = screen.UNSAFE_getAllByType(Image)[0].props;

  act(() =>
    fireGestureHandler(
      getByGestureTestId('photo-drag'),
      [100, 150, 250].map(x => ({ x, y: 150 })),
    ),
  );
  await screen.findByText('#0000FF');

  expect(screen.UNSAFE_getAllByType(Image)[0].props).toBe(propsBeforeDrag);
});
