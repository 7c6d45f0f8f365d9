import { tapPhoto } from '../support/gestures';
import { createFlatPng } from '../support/images';
import { HONOLULU_120 } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function matchRedCard() {
  const { user, services } = await renderApp({
    initialRoute: 'Match',
    ownedMarkerIds: HONOLULU_120.markerIds,
  });
  services.imagePicker.enqueueImage(createFlatPng('#C8353F'));
  await user.press(getButton('Take a photo'));
  await tapPhoto();
  return services;
}

test('shows three owned markers with a quality label and deltaE', async () => {
  await matchRedCard();

  expect(
    listLabels(/, Ohuhu, (Near identical|Close|Rough|No good match), ΔE \d+\.\d$/),
  ).toHaveLength(3);
});

test('leaves no file in app storage', async () => {
  const services = await matchRedCard();

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
