import { getButton } from './queries';
import { advanceTime, renderApp } from './renderApp';

/** Starts the app on the import screen and picks a file with `content`, a string or bytes. */
export async function pickImportFile(content, renderOptions = {}) {
  const app = await renderApp({ initialRoute: 'ImportExport', ...renderOptions });
  app.services.documentPicker.enqueueFile(Buffer.from(content));
  await app.user.press(getButton(/^Choose a file/));
  await advanceTime(0);
  return app;
}
