/** Presses Print, and returns the HTML that the preview's printer loads into its frame. */
export async function capturePrintedHtml(app, page, t) {
  const frameWatcher = await page.evaluateHandle(() => ({
    html: new Promise(resolve => {
      new MutationObserver(() => {
        const frame = document.querySelector('iframe[srcdoc]');
        if (frame) {
          resolve(frame.srcdoc);
        }
      }).observe(document.body, { childList: true });
    }),
  }));
  await app.pressControl(t('charts.print'));
  return frameWatcher.evaluate(({ html }) => html);
}

/** Returns a JPEG of `bodyHtml` on a tilted sheet of paper under uneven, warm light. */
export async function photographSheet(page, bodyHtml, transform = 'rotateX(14deg) rotate(3deg)') {
  const scene = await page.context().newPage();
  await scene.setViewportSize({ width: 1200, height: 1600 });
  await scene.setContent(`
    <html style="background: black"><body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #7b5b3e; perspective: 2400px; overflow: hidden">
      <div style="width: 960px; height: 1270px; padding-top: 82px; background: white; transform: ${transform}">${bodyHtml}</div>
      <div style="position: fixed; inset: 0; background: linear-gradient(130deg, #f2e2c6, #cdbfa6); mix-blend-mode: multiply"></div>
    </body></html>`);
  const photo = await scene.screenshot({ type: 'jpeg' });
  await scene.close();
  return photo;
}

/** Returns the fill of each box of a filled chart, in order. */
function listBoxFills(filledHtml) {
  return [...filledHtml.matchAll(/fill="(#\w{6})" rx/g)].map(([, hex]) => hex);
}

/** Returns the first page of a blank chart with `inkHexes` in its boxes. */
export function colorFirstPage(blankHtml, inkHexes) {
  const remainingHexes = [...inkHexes];
  const [pageSvg] = blankHtml.match(/<svg.*?<\/svg>/);
  return pageSvg.replace(/fill="none"/g, () => `fill="${remainingHexes.shift()}"`);
}

/** Prints the sample collection in both styles, then opens the chart reader. */
export async function printSampleCharts(app, page, t) {
  await app.openRoute('SwatchChart');
  const filledHtml = await capturePrintedHtml(app, page, t);
  await app.pressControl(t('charts.styles.blank'), 'radio');
  const blankHtml = await capturePrintedHtml(app, page, t);
  await app.pressControl(t('charts.openReader'));
  return { blankHtml, inkHexes: listBoxFills(filledHtml) };
}
