import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { formatLocalDate } from '../../src/domain/common/localDate';
import { SNACKBAR_DURATION_MS } from '../../src/presentation/components/app/Snackbar';
import { createDiaryEntry } from '../support/diary';
import { listFileNames, openDiary, openDiaryEntry, readDiaryEntries } from '../support/diaryApp';
import { getButton, listLabels, pressButtons } from '../support/queries';
import { advanceTime, TABLET_SIZE } from '../support/renderApp';

function listImageUris() {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

describe('the list', () => {
  test('has a heading per month, newest first', async () => {
    await openDiary([createDiaryEntry({ id: 'older', date: '2026-11-30' }), createDiaryEntry()]);

    const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'November 2026']);
  });

  test('decodes only the thumbnail of the cover', async () => {
    const { user } = await openDiaryEntry();

    await pressButtons(user, 'Back');

    expect(listImageUris()).toEqual([expect.stringContaining('/thumbnails/')]);
  });

  test('mounts at most 30 of 1,000 entries', async () => {
    await openDiary(
      Array.from({ length: 1000 }, (_, index) =>
        createDiaryEntry({ id: `entry${index}`, date: formatLocalDate(new Date(2027, 0, -index)) }),
      ),
    );

    expect(screen.getAllByText('Lemons').length).toBeLessThanOrEqual(30);
  });
});

describe('deleting an entry', () => {
  test('returns to the list without the entry', async () => {
    const { user } = await openDiaryEntry();

    await pressButtons(user, 'Delete entry');

    expect(screen.getByText('Start your art diary')).toBeOnTheScreen();
  });

  test('restores the entry with its photos on Undo', async () => {
    const { user, services, entry } = await openDiaryEntry();

    await pressButtons(user, 'Delete entry', 'Undo');
    await advanceTime(SNACKBAR_DURATION_MS);

    expect(await readDiaryEntries(services)).toEqual([entry]);
    expect(listFileNames(services)).toEqual(entry.photoNames);
  });

  test('deletes the files when Undo expires', async () => {
    const { user, services } = await openDiaryEntry();

    await pressButtons(user, 'Delete entry');
    await advanceTime(SNACKBAR_DURATION_MS);

    expect(listFileNames(services)).toEqual([]);
  });

  test('shows the placeholder in the detail pane of a tablet', async () => {
    const { user } = await openDiaryEntry({ windowSize: TABLET_SIZE });

    await pressButtons(user, 'Delete entry');

    expect(screen.getByText('Your artwork, up close')).toBeOnTheScreen();
  });
});

describe('the photos of an entry', () => {
  async function swipeLeft() {
    act(() => fireGestureHandler(getByGestureTestId('photo-pan'), [{ translationX: -120 }]));
    await advanceTime(0);
  }

  test('are decoded only for the current page and its neighbours', async () => {
    await openDiaryEntry({ photoCount: 10 });

    expect(listImageUris().filter(uri => uri.includes('/photos/'))).toHaveLength(2);
  });

  test('open full screen at the pressed photo', async () => {
    const { user } = await openDiaryEntry();

    await pressButtons(user, 'Photo 2 of 2');

    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('advance with a swipe', async () => {
    const { user } = await openDiaryEntry();
    await pressButtons(user, 'Photo 1 of 2');

    await swipeLeft();

    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('do not advance with a swipe while zoomed', async () => {
    const { user } = await openDiaryEntry();
    await pressButtons(user, 'Photo 1 of 2', 'Zoom in');

    await swipeLeft();

    expect(screen.getByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  test('show an error state for a missing file', async () => {
    const { user } = await openDiaryEntry({ fields: { photoNames: ['deleted.jpg'] } });

    await pressButtons(user, 'Photo 1 of 1');

    expect(screen.getByRole('heading', { name: 'This photo is missing' })).toBeOnTheScreen();
  });
});

describe('the statistics', () => {
  async function openStatistics() {
    const markerIds = ['copic-sketch:B24'];
    const { user } = await openDiary(
      [
        createDiaryEntry({ markerIds, hours: 1.5, rating: 5 }),
        createDiaryEntry({ id: 'older', date: '2025-06-01', markerIds, hours: 2, rating: 4 }),
      ],
      { ownedMarkerIds: [...markerIds, 'copic-sketch:R29'] },
    );
    await pressButtons(user, 'Statistics');
    return user;
  }

  test('show the totals', async () => {
    await openStatistics();

    expect(listLabels(/^(Artworks|Hours|Average rating):/)).toEqual([
      'Artworks: 2',
      'Hours: 3.5',
      'Average rating: 4.5',
    ]);
  });

  test('chart the hours by month', async () => {
    const user = await openStatistics();

    await user.press(screen.getByRole('radio', { name: 'Hours' }));

    expect(screen.getByLabelText('January 2027: 1.5')).toBeOnTheScreen();
  });

  test('page back to earlier months', async () => {
    await pressButtons(await openStatistics(), 'Earlier months');

    expect(screen.getByLabelText('June 2025: 1')).toBeOnTheScreen();
  });

  test('show the artwork count of a used marker', async () => {
    await openStatistics();

    expect(screen.getByText('2 artworks')).toBeOnTheScreen();
  });

  test('list an owned marker that was never used', async () => {
    await openStatistics();

    expect(getButton(/^R29/)).toBeOnTheScreen();
  });
});
