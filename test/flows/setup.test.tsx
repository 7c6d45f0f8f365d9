import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton } from '../support/queries';
import { launchApp, renderApp, restartApp } from '../support/renderApp';

function renderOhuhuSetup() {
  return renderApp({ initialRoute: 'BrandSetup', params: { brandId: 'ohuhu' } });
}

test('starts in the first supported device language', async () => {
  const services = createFakeServices();
  services.deviceLocale.getLanguageTags.mockReturnValue(['nl-NL', 'de-AT']);

  await launchApp(services);

  expect(getButton('Meine Marker auswählen')).toBeOnTheScreen();
});

test('switches the language on the welcome screen', async () => {
  const { user } = await launchApp(createFakeServices());

  await user.press(getButton(/^Language/));
  await user.press(screen.getByRole('radio', { name: 'Français' }));

  expect(getButton('Choisir mes marqueurs')).toBeOnTheScreen();
});

test('keeps a set after a restart', async () => {
  const { user, services } = await renderOhuhuSetup();
  await user.press(screen.getByRole('switch', { name: '120 Colors' }));

  await restartApp(services);

  expect(screen.getByRole('checkbox', { name: 'Owned · 120' })).toBeOnTheScreen();
});

test('undoes adding a set', async () => {
  const { user } = await renderOhuhuSetup();
  await user.press(screen.getByRole('switch', { name: '120 Colors' }));

  await user.press(getButton('Undo'));

  expect(screen.getByRole('switch', { name: '120 Colors' })).not.toBeChecked();
});

test('ticks a single marker that was found by its old code', async () => {
  const { user } = await renderOhuhuSetup();
  await user.press(screen.getByRole('radio', { name: 'Single markers' }));
  await user.type(screen.getByRole('searchbox'), 'PB4');

  await user.press(screen.getByRole('checkbox', { name: /^BV315 Cobalt Blue/ }));

  expect(getButton('Done · 1 owned')).toBeOnTheScreen();
});

test('opens a brand at the series with the most owned markers', async () => {
  await renderApp({
    initialRoute: 'BrandSetup',
    params: { brandId: 'copic' },
    ownedMarkerIds: ['copic-sketch:B24', 'copic-ciao:G28', 'copic-ciao:R29'],
  });

  expect(screen.getByRole('radio', { name: 'Ciao' })).toBeChecked();
});

test('starts a custom marker with the brand name that was not found', async () => {
  const { user } = await renderApp({ initialRoute: 'Brands' });
  await user.paste(screen.getByRole('searchbox'), 'Tombow');

  await user.press(getButton('Add a custom marker'));

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Tombow');
});
