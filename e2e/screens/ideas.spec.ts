import { test } from '../support/fixtures';

test('idea categories', async ({ app, page, t }) => {
  await app.openRoute('Ideas');
  await app.captureScreen('ideas-overview');
  await page
    .getByRole('heading', { name: t('ideas.categories.challenge') })
    .last()
    .scrollIntoViewIfNeeded();
  await app.captureScreen('ideas-overview-scrolled');
  for (const category of ['technique', 'challenge', 'palettes', 'favorites']) {
    await app.pressControl(t(`ideas.categories.${category}`), 'radio');
    await app.captureScreen(`ideas-category-${category}`);
  }
});

test('idea detail', async ({ app, t }) => {
  await app.openRoute('IdeaDetail', { params: { ideaId: 'sunset' } });
  await app.pressControl(t('ideas.favorite'), 'checkbox');
  await app.captureScreen('ideas-detail-challenge');
  await app.openRoute('IdeaDetail', { params: { ideaId: 'gemstone' } });
  await app.pressControl(t('ideas.favorite'), 'checkbox');
  await app.captureScreen('ideas-detail-technique');
  await app.getControl('button', t('ideas.startDiaryEntry')).scrollIntoViewIfNeeded();
  await app.captureScreen('ideas-detail-actions');
  await app.openRoute('Ideas');
  await app.pressControl(t('ideas.categories.favorites'), 'radio');
  await app.captureScreen('ideas-favorites');
});

test('ideas without markers', async ({ app, t }) => {
  await app.openRoute('Ideas', { hasSampleData: false });
  await app.captureScreen('ideas-no-markers');
  await app.pressControl(t('ideas.categories.palettes'), 'radio');
  await app.captureScreen('ideas-no-markers-palettes');
  await app.openRoute('IdeaDetail', { hasSampleData: false, params: { ideaId: 'skin' } });
  await app.captureScreen('ideas-no-markers-detail');
});

test('unknown idea', async ({ app }) => {
  await app.openRoute('IdeaDetail', { hasSampleData: false, params: { ideaId: 'unknown' } });
  await app.captureScreen('ideas-not-found');
});
