import { listEditorCodes } from '../support/paletteQueries';
import { STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function generateTriad() {
  const { user } = await renderApp({
    initialRoute: 'Palettes',
    ownedMarkerIds: STARTER_MARKER_IDS,
  });
  await user.press(getButton('Scheme'));
  await user.press(getButton(/^Triad/));
  return user;
}

test('builds a triad from owned markers only', async () => {
  await generateTriad();

  expect(STARTER_MARKER_IDS).toEqual(
    expect.arrayContaining(listEditorCodes().map(code => `copic-sketch:${code}`)),
  );
});

test('repeats no marker', async () => {
  await generateTriad();

  const codes = listEditorCodes();
  expect([...new Set(codes)]).toEqual(codes);
});

test('changes at least one colour on Regenerate', async () => {
  const user = await generateTriad();
  const previousCodes = listEditorCodes();

  await user.press(getButton('Regenerate'));

  expect(previousCodes).not.toEqual(expect.arrayContaining(listEditorCodes()));
});
