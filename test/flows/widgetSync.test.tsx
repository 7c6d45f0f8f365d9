import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { WIDGET_DEBOUNCE_MS } from '../../src/presentation/hooks/useWidgetSync';
import { emitNativeEvent } from '../support/nativeEvents';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderMarkerDetail() {
  const app = await renderApp({
    initialRoute: 'MarkerDetail',
    params: { markerId: 'copic-sketch:B24' },
  });
  app.services.widget.requestUpdate.mockClear();
  return app;
}

function toggleOwnership(user) {
  return user.press(screen.getByRole('switch'));
}

test('updates the widget at launch', async () => {
  const { services } = await renderApp();

  expect(services.widget.requestUpdate).toHaveBeenCalledTimes(1);
});

test('updates the widget once for consecutive changes to the collection', async () => {
  const { user, services } = await renderMarkerDetail();

  await toggleOwnership(user);
  await toggleOwnership(user);
  await advanceTime(WIDGET_DEBOUNCE_MS);

  expect(services.widget.requestUpdate).toHaveBeenCalledTimes(1);
});

test('updates the widget when the language changes', async () => {
  const { user, services } = await renderApp({ initialRoute: 'Settings' });
  services.widget.requestUpdate.mockClear();

  await user.press(getButton(/^Language/));
  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await advanceTime(WIDGET_DEBOUNCE_MS);

  expect(services.widget.requestUpdate).toHaveBeenCalledTimes(1);
});

test('runs a pending update at once when the app enters the background', async () => {
  const { user, services } = await renderMarkerDetail();
  await toggleOwnership(user);

  await emitNativeEvent(AppState, 'change', 'background');

  expect(services.widget.requestUpdate).toHaveBeenCalledTimes(1);
});

test('does not update the widget while the write is in progress', async () => {
  const { user, services } = await renderMarkerDetail();
  jest.spyOn(services.storage, 'setMany').mockReturnValue(new Promise(() => {}));

  await toggleOwnership(user);
  await advanceTime(WIDGET_DEBOUNCE_MS);

  expect(services.widget.requestUpdate).not.toHaveBeenCalled();
});

test('defers the update until a failed write has been retried', async () => {
  const { user, services } = await renderMarkerDetail();
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await toggleOwnership(user);
  await advanceTime(WIDGET_DEBOUNCE_MS);
  expect(services.widget.requestUpdate).not.toHaveBeenCalled();

  await user.press(getButton('Try again'));
  await advanceTime(WIDGET_DEBOUNCE_MS);

  expect(services.widget.requestUpdate).toHaveBeenCalledTimes(1);
});
