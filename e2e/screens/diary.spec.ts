import { createStripedPng } from '../../test/support/images';
import { expect, test } from '../support/fixtures';

const ENTRY_PARAMS = { entryId: 'sample-lemons' };

test('an empty diary', async ({ app, t }) => {
  await app.openRoute('Ideas', { hasSampleData: false });
  await app.pressControl(t('ideas.views.diary'), 'radio');
  await app.captureScreen('diary-empty');
  await app.pressControl(t('diary.newEntry'));
  await app.captureScreen('diary-editor-new');
  await app.pressControl(t('diary.palettes.open'));
  await app.captureScreen('diary-palettes-empty');
  await app.pressControl(t('diary.palettes.backToEntry'));
  await app.getControl('textbox', t('diary.hours.label')).fill('1,2,3');
  await app.pressControl(t('common.save'));
  await app.captureScreen('diary-editor-errors');
});

test('browsing entries', async ({ app, page, t }) => {
  await app.openRoute('Ideas');
  await app.pressControl(t('ideas.views.diary'), 'radio');
  await app.captureScreen('diary-list');
  await app.pressControl('Lemon branch');
  await app.captureScreen('diary-entry');
  await app.pressControl(t('diary.photos.position', { number: 1, total: 2 }));
  await app.captureScreen('diary-photo');
  await app.getControl('img', t('diary.photos.position', { number: 1, total: 2 })).dblclick();
  await expect(page.getByText(t('diary.photos.zoomOut'))).toBeVisible();
  await app.captureScreen('diary-photo-zoomed');
});

test('entries with missing parts', async ({ app }) => {
  await app.openRoute('DiaryEntry', { params: { entryId: 'sample-skin' } });
  await app.captureScreen('diary-entry-no-photo');
  await app.openRoute('DiaryEntry', { params: { entryId: 'deleted' } });
  await app.captureScreen('diary-entry-missing');
  await app.openRoute('DiaryPhotos', { params: { photoNames: ['deleted.jpg'], initialIndex: 0 } });
  await app.captureScreen('diary-photo-missing');
});

test('editing an entry', async ({ app, t }) => {
  await app.openRoute('DiaryEditor', { params: ENTRY_PARAMS });
  await app.captureScreen('diary-editor');
  await app.pressControl(
    t('common.moreOptions', { title: t('diary.photos.position', { number: 2, total: 2 }) }),
  );
  await app.captureScreen('diary-editor-photo-actions');
  await app.pressControl(t('diary.photos.setCover'));
  await app.pressControl(t('diary.date.label'));
  await app.captureScreen('diary-calendar');
  await app.pressControl(t('diary.date.today'));
  await app.getControl('textbox', t('diary.notes')).scrollIntoViewIfNeeded();
  await app.captureScreen('diary-editor-end');
  await app.pressControl(t('diary.palettes.open'));
  await app.captureScreen('diary-palettes');
  await app.getControl('searchbox', t('palettes.list.searchPlaceholder')).fill('zzz');
  await app.captureScreen('diary-palettes-no-results');
});

test('the photo limit', async ({ app, page, t }) => {
  await app.openRoute('DiaryEditor', { params: ENTRY_PARAMS });
  for (let photoCount = 3; photoCount <= 10; photoCount++) {
    await app.pressControl(t('diary.photos.add'));
    await app.chooseFile(
      t('photos.choosePhoto'),
      createStripedPng(['#E8626D', '#F2B84B', '#4F9BD9']),
    );
    await page.getByText(`${photoCount}/10`, { exact: true }).waitFor();
  }
  await app.captureScreen('diary-editor-limit');
});

test('statistics', async ({ app, page, t }) => {
  await app.openRoute('DiaryStatistics');
  await app.captureScreen('diary-statistics');
  await app.pressControl(t('diary.metrics.hours'), 'radio');
  await app.captureScreen('diary-statistics-hours');
  await page
    .getByText(t('diary.statistics.neverUsed'))
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await app.captureScreen('diary-statistics-markers');
});

test('statistics without markers', async ({ app }) => {
  await app.openRoute('DiaryStatistics', { hasSampleData: false });
  await app.captureScreen('diary-statistics-empty');
});
