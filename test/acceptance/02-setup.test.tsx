import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { catalog } from '../support/markers';
import { getButton } from '../support/queries';
import { launchApp } from '../support/renderApp';

test('counts a whole series as owned after onboarding', async () => {
  const seriesSize = catalog.seriesById.get('copic-ciao').markerIds.length;
  const { user } = await launchApp(createFakeServices());

  await user.press(getButton('Choose my markers'));
  await user.type(screen.getByRole('searchbox'), 'cop');
  await user.press(getButton(/^Copic/));
  await user.press(screen.getByRole('radio', { name: 'Ciao' }));
  await user.press(screen.getByRole('switch', { name: 'Own all Ciao' }));
  await user.press(getButton(/^Done/));
  await user.press(getButton(/^Finish with/));

  expect(screen.getByRole('checkbox', { name: `Owned · ${seriesSize}` })).toBeOnTheScreen();
});
