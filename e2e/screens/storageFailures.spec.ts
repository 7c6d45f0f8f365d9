import { SINGLETON_ID } from '../../src/data/storage/recordTypes';
import { createRecordKey, HEADER_KEY, serializeHeader } from '../../src/data/storage/storageKeys';
import { DEFAULT_SETTINGS } from '../../src/domain/entities/settings';
import { test } from '../support/fixtures';

/** Writes `valuesByKey` into the preview's storage, then restarts the app. */
async function restartWithValues(page, valuesByKey) {
  await page.evaluate(
    entries =>
      new Promise(resolve => {
        indexedDB.open('nibwise-records').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('values', 'readwrite');
          entries.forEach(([key, value]) => transaction.objectStore('values').put(value, key));
          transaction.oncomplete = () => resolve();
        };
      }),
    Object.entries(valuesByKey),
  );
  await page.reload();
}

/** Runs in the page. Makes `methodName` throw for the database that holds the records. */
function injectStorageFault(methodName) {
  const originalMethod = IDBObjectStore.prototype[methodName];
  IDBObjectStore.prototype[methodName] = function (...parameters) {
    if (this.transaction.db.name === 'nibwise-records') {
      throw new Error(`IDBObjectStore.${methodName} failed`);
    }
    return originalMethod.apply(this, parameters);
  };
}

test('failed write', async ({ app, page, t }) => {
  await app.openRoute('Colors');
  await page.evaluate(injectStorageFault, 'put');
  await app.pressControl(t('colors.smallSwatches'));
  await page.getByText(t('app.writeFailed.title')).waitFor();
  await app.captureScreen('storage-write-failed');
});

test('damaged records', async ({ app, page, t }) => {
  await app.openRoute(undefined, { hasSampleData: false });
  await restartWithValues(page, {
    [HEADER_KEY]: serializeHeader('first'),
    [createRecordKey('first', 'settings', SINGLETON_ID)]: JSON.stringify({
      ...DEFAULT_SETTINGS,
      onboardingDone: true,
    }),
    [createRecordKey('first', 'recipes', 'recipe1')]: '{"truncated',
  });
  await page.getByText(t('backup.damaged.title')).waitFor();
  await app.captureScreen('storage-damaged');
});

test('failed read at launch', async ({ app, page, t }) => {
  await app.openRoute('Colors', { hasSampleData: false });
  await page.addInitScript(injectStorageFault, 'get');
  await page.reload();
  await page.getByText(t('app.readFailed.title')).waitFor();
  await app.captureScreen('storage-read-failed');
});

test('data from a newer version', async ({ app, page, t }) => {
  await app.openRoute('Colors', { hasSampleData: false });
  await restartWithValues(page, {
    [HEADER_KEY]: JSON.stringify({ schemaVersion: 2, generationId: 'future' }),
  });
  await app.getControl('heading', t('app.newerVersion.title')).waitFor();
  await app.captureScreen('storage-newer-version');
});
