// A benchmark, not a check: prints the longest script task of each interaction in the production preview.
import { test } from '../support/fixtures';

const SETTLE_MS = 500;
const TUTORIAL = 'Hair: YR21, YR24, E37\nEyes: BG10 BG13 BG18\nCoat: V12, V15, V17';

/** A step without a name only navigates. */
function listSteps(app, page) {
  const createPressStep = (name, role?) => () => app.pressControl(name, role);
  const createFillStep = (role, text) => () => page.getByRole(role).last().fill(text);
  const createFirstPressStep = name => () => page.getByRole('button', { name }).first().click();
  return [
    ['Search keystroke', createFillStep('searchbox', 'r')],
    ['Second keystroke', createFillStep('searchbox', 'r2')],
    ['Open a marker', createFirstPressStep(/^R2/)],
    ['Change its ink level', createPressStep('Dried out', 'radio')],
    ['', createPressStep('Back')],
    ['Open the brand list', createPressStep('Add or remove markers')],
    ['Open a brand', createPressStep('Ohuhu')],
    ['Open single markers', createPressStep('Single markers', 'radio')],
    ['Toggle a marker', createPressStep('Y02', 'checkbox')],
    ['', createPressStep('Back')],
    ['', createPressStep('Back')],
    ['', createPressStep('Match', 'tab')],
    ['Open a photo', createPressStep('Try an example picture')],
    ['', () => app.tapPhoto(0.3, 0.3)],
    ['Sample a point', () => app.tapPhoto(0.7, 0.7)],
    ['Open Palettes', createPressStep('Palettes', 'tab')],
    ['Open the scenes', createPressStep(/^Scene$/)],
    ['Open a scene', createPressStep(/Alpine lake/)],
    ['Regenerate', createPressStep('Regenerate')],
    ['Save a palette', createPressStep('Save')],
    ['', () => app.openRoute('Tools')],
    ['Open the colour map', createPressStep('Colour map')],
    ['', createPressStep('Back')],
    ['Open blends', createPressStep('Blends')],
    ['', createPressStep('Back')],
    ['Open the shopping list', createPressStep('Shopping list')],
    ['', createPressStep('Back')],
    ['', createPressStep('Buy check')],
    ['Check a code', createFillStep('searchbox', 'R156')],
    ['', createPressStep('Back')],
    ['Open the swatch chart', createPressStep('Swatch chart')],
    ['', createPressStep('Back')],
    ['Open Ideas', createPressStep('Ideas', 'tab')],
    ['Open the diary', createPressStep('Diary', 'radio')],
    ['', () => app.openRoute('Translator')],
    ['Translate a tutorial', createFillStep('textbox', TUTORIAL)],
  ];
}

/** Returns the longest run of profiler samples with the app's bundle on their stack, in milliseconds. */
function measureLongestTask({ nodes, samples, timeDeltas }) {
  const bundleNodeIds = new Set();
  for (const { id, callFrame, children = [] } of nodes) {
    if (bundleNodeIds.has(id) || callFrame.url.includes('index.bundle')) {
      [id, ...children].forEach(nodeId => bundleNodeIds.add(nodeId));
    }
  }
  const garbageCollectorId = nodes.find(
    ({ callFrame }) => callFrame.functionName === '(garbage collector)',
  )?.id;
  let taskMicroseconds = 0;
  let longestMicroseconds = 0;
  samples.forEach((nodeId, index) => {
    if (bundleNodeIds.has(nodeId)) {
      taskMicroseconds += timeDeltas[index];
      longestMicroseconds = Math.max(longestMicroseconds, taskMicroseconds);
    } else if (nodeId !== garbageCollectorId) {
      taskMicroseconds = 0;
    }
  });
  return longestMicroseconds / 1000;
}

for (const sample of ['small', 'large']) {
  test(`${sample} sample data`, async ({ app, page, context }) => {
    // The first run builds the production bundle.
    test.slow();
    await page.route(/index\.bundle/, route =>
      route.continue({ url: route.request().url().replace('dev=true', 'dev=false') }),
    );
    const profiler = await context.newCDPSession(page);
    await profiler.send('Profiler.enable');
    await app.openRoute('Colors', { query: { sample } });
    await page.waitForTimeout(4 * SETTLE_MS);

    for (const [name, runStep] of listSteps(app, page)) {
      await profiler.send('Profiler.start');
      await runStep();
      await page.waitForTimeout(SETTLE_MS);
      const { profile } = await profiler.send('Profiler.stop');
      if (name) {
        console.log(
          `${sample}  ${name.padEnd(24)} ${measureLongestTask(profile).toFixed(0).padStart(5)} ms`,
        );
      }
    }
  });
}
