import { createFakeOnDeviceModel } from '../../../test/fakes/fakeAi';
import { catalog } from '../../../test/support/markers';
import { createPaletteContext, STARTER_MARKER_IDS } from '../../../test/support/palettes';
import { createAiPayload } from '../../domain/ai/aiPayload';
import { EMPTY_PALETTE } from '../../domain/palettes/createPalette';
import { createAiClient } from './createAiClient';

async function getOnDevicePrompt(context) {
  const model = createFakeOnDeviceModel('available');
  const payload = createAiPayload(EMPTY_PALETTE, context);
  await createAiClient({}, model).suggestColors(payload, { mode: 'device' });
  return model.generateText.mock.calls[0][0];
}

test('gives the on-device model all of a small collection', async () => {
  const context = createPaletteContext(STARTER_MARKER_IDS);

  expect(await getOnDevicePrompt(context)).toContain(
    JSON.stringify(createAiPayload(EMPTY_PALETTE, context)),
  );
});

test('leaves 256 of 4,000 tokens for the reply when the whole catalog is owned', async () => {
  const prompt = await getOnDevicePrompt(createPaletteContext([...catalog.markersById.keys()]));

  expect(prompt.length).toBeLessThanOrEqual(4000 - 256);
});

test('shortlists every colour family of a large collection', async () => {
  const context = createPaletteContext(catalog.seriesById.get('copic-sketch').markerIds);
  const listFamilies = markers => new Set(markers.map(({ family }) => family));

  const prompt = await getOnDevicePrompt(context);

  const shortlist = context.usableMarkers.filter(({ code }) => prompt.includes(`"${code}"`));
  expect(listFamilies(shortlist)).toEqual(listFamilies(context.usableMarkers));
});
