import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { listFileNames, openDiary, openDiaryEntry, readDiaryEntries } from '../support/diaryApp';
import { createFlatPng } from '../support/images';
import { getButton, pressButtons } from '../support/queries';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const B24 = 'copic-sketch:B24';
const R29 = 'copic-sketch:R29';

async function startNewEntry(options) {
  const app = await openDiary([], options);
  await pressButtons(app.user, 'New entry');
  await enterText(app.user, 'Title', 'Koi pond');
  return app;
}

async function startEdit(options) {
  const app = await openDiaryEntry(options);
  await pressButtons(app.user, 'Edit');
  return app;
}

async function enterText(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function addPhoto({ user, services }) {
  services.imagePicker.enqueueImage(createFlatPng('#2487B5'));
  await pressButtons(user, 'Add photo', 'Choose a photo');
}

async function replaceFirstPhoto(app) {
  await pressButtons(app.user, /^More options: Photo 1 of/, 'Remove photo');
  await addPhoto(app);
}

async function saveEntry({ user, services }) {
  await pressButtons(user, 'Save');
  return (await readDiaryEntries(services))[0];
}

describe('creating an entry', () => {
  test('stores every field', async () => {
    const app = await startNewEntry({ ownedMarkerIds: [B24] });
    await addPhoto(app);
    await pressButtons(app.user, /^Date/, 'Previous month', '24 December 2026');
    await pressButtons(app.user, 'Add markers', /^B24/, /^Done/);
    await enterText(app.user, 'Hours spent', '1,5');
    await app.user.press(screen.getByRole('radio', { name: '4 of 5 stars' }));
    await enterText(app.user, 'Notes', 'Bristol paper');

    expect(await saveEntry(app)).toEqual({
      id: expect.any(String),
      title: 'Koi pond',
      date: '2026-12-24',
      markerIds: [B24],
      photoNames: [listFileNames(app.services)[0]],
      hours: 1.5,
      rating: 4,
      notes: 'Bristol paper',
    });
  });

  test('shows the entry in the list with the current date', async () => {
    await saveEntry(await startNewEntry());

    expect(getButton('Koi pond · 8 Jan')).toBeOnTheScreen();
  });

  test('starts from initialValues', async () => {
    const initialValues = { title: 'Wet blend', markerIds: [B24, R29] };
    const app = await renderApp({ initialRoute: 'DiaryEditor', params: { initialValues } });

    expect(await saveEntry(app)).toMatchObject(initialValues);
  });

  test('adds the markers of a saved palette', async () => {
    const colors = [{ markerId: R29 }, { markerId: B24 }];
    const palette = {
      id: 'palette',
      name: 'Harbour',
      source: 'import',
      seed: 0,
      colors,
      createdAt: '2027-01-01T00:00:00.000Z',
    };
    const app = await startNewEntry({ userData: { palettes: [palette] } });

    await pressButtons(app.user, 'From a palette', /^Harbour/);

    expect((await saveEntry(app)).markerIds).toEqual([R29, B24]);
  });

  test.each([
    { label: 'Title', text: '  ', message: 'Give your artwork a title' },
    { label: 'Title', text: 'x'.repeat(81), message: 'Use at most 80 characters' },
    { label: 'Hours spent', text: '1000', message: 'Enter at most 999 hours' },
    { label: 'Notes', text: 'x'.repeat(10_001), message: 'Use at most 10,000 characters' },
  ])('refuses to save with "$message"', async ({ label, text, message }) => {
    const app = await startNewEntry();

    await enterText(app.user, label, text);

    expect(await saveEntry(app)).toBeUndefined();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test('disables future dates', async () => {
    const { user } = await renderApp({ initialRoute: 'DiaryEditor' });

    await pressButtons(user, /^Date/);

    expect(getButton('8 January 2027')).toBeEnabled();
    expect(getButton('9 January 2027')).toBeDisabled();
  });

  test('announces the month in the UI language', async () => {
    const { user } = await renderApp({ initialRoute: 'DiaryEditor', settings: { language: 'de' } });

    await pressButtons(user, /^Datum/, 'Vorheriger Monat');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Dezember 2026');
  });
});

describe('editing an entry', () => {
  test('keeps the fields that were not edited', async () => {
    const fields = { hours: 2.25, rating: 3, notes: 'Gel pen', markerIds: [B24, 'removed:X1'] };
    const app = await startEdit({ fields });

    await enterText(app.user, 'Title', 'Limes');

    expect(await saveEntry(app)).toEqual({ ...app.entry, title: 'Limes' });
  });

  test('deletes the files of a replaced photo', async () => {
    const app = await startEdit();
    await replaceFirstPhoto(app);

    const { photoNames } = await saveEntry(app);

    expect(photoNames).toEqual([app.entry.photoNames[1], expect.any(String)]);
    expect(listFileNames(app.services)).toEqual(photoNames);
  });

  test('moves the cover photo to index 0', async () => {
    const app = await startEdit();

    await pressButtons(app.user, 'More options: Photo 2 of 2', 'Use as cover');

    expect((await saveEntry(app)).photoNames).toEqual([...app.entry.photoNames].reverse());
  });

  test('removes a rating', async () => {
    const app = await startEdit({ fields: { rating: 3 } });

    await pressButtons(app.user, 'Remove rating');

    expect(await saveEntry(app)).not.toHaveProperty('rating');
  });
});

describe('cancelling an edit', () => {
  test('leaves the stored entry and its files unchanged', async () => {
    const app = await startEdit();
    await replaceFirstPhoto(app);

    await pressButtons(app.user, 'Cancel', 'Discard');

    expect(await readDiaryEntries(app.services)).toEqual([app.entry]);
    expect(listFileNames(app.services)).toEqual(app.entry.photoNames);
  });

  test('keeps the typed text when the confirmation is declined', async () => {
    const { user } = await startNewEntry();

    await pressButtons(user, 'Cancel', 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Koi pond');
  });
});

describe('the photo limit', () => {
  test('replaces the add button with the limit at 10 photos', async () => {
    await addPhoto(await startEdit({ photoCount: 9 }));

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
    expect(screen.getByText(/up to 10 photos/)).toBeOnTheScreen();
  });

  test('accepts another photo after a removal', async () => {
    const app = await startEdit({ photoCount: 10 });

    await replaceFirstPhoto(app);

    expect((await saveEntry(app)).photoNames).toHaveLength(10);
  });
});

describe('a failed photo write', () => {
  async function failPhotoWrite() {
    const app = await startNewEntry();
    jest.spyOn(app.services.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await addPhoto(app);
    return app;
  }

  test('shows the cause', async () => {
    await failPhotoWrite();

    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
  });

  test('leaves no file', async () => {
    const { services } = await failPhotoWrite();

    expect(listFileNames(services)).toEqual([]);
  });

  test('keeps the rest of the form', async () => {
    const app = await failPhotoWrite();

    expect(await saveEntry(app)).toMatchObject({ title: 'Koi pond', photoNames: [] });
  });
});

describe('a failed record write', () => {
  async function failRecordWrite() {
    const app = await startEdit();
    await replaceFirstPhoto(app);
    jest.spyOn(app.services.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));
    await saveEntry(app);
    return app;
  }

  test('shows the retry banner instead of the success message', async () => {
    await failRecordWrite();

    expect(screen.getByText('Your latest changes are not saved yet')).toBeOnTheScreen();
    expect(screen.queryByText('Saved to your diary')).toBeNull();
  });

  test('leaves exactly the old photos after a restart', async () => {
    const { services, entry } = await failRecordWrite();

    await restartApp(services);

    expect(listFileNames(services)).toEqual(entry.photoNames);
  });
});
