import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFlatPng, createPng } from '../../../test/support/images';
import { decodePhoto } from './decodePhoto';
import { createPhotoPipeline } from './photoPipeline';

async function rejectAfterEncoding(image) {
  await image.encodeImage(image, 'png');
  throw new Error('ENOSPC');
}

test.each([
  ['processed', createFlatPng('#FF0000'), decodePhoto],
  ['unreadable', Uint8Array.of(1, 2, 3), decodePhoto],
  ['failed', createFlatPng('#FF0000'), rejectAfterEncoding],
  ['cancelled', undefined, decodePhoto],
])('leaves no file after a pick with status %s', async (expectedStatus, bytes, processImage) => {
  const services = createFakeServices();
  services.imagePicker.enqueueImage(bytes);

  const { status } = await createPhotoPipeline(services).pickPhoto('gallery', processImage);

  expect({ status, filePaths: services.fileSystem.listFilePaths() }).toEqual({
    status: expectedStatus,
    filePaths: [],
  });
});

test('keeps temporary files that are not the picker’s', async () => {
  const services = createFakeServices();
  services.fileSystem.putFile('/tmp/other.jpg', Uint8Array.of(1));

  await createPhotoPipeline(services).pickPhoto('gallery', decodePhoto);

  expect(services.fileSystem.listFilePaths()).toEqual(['/tmp/other.jpg']);
});

test('scales a very thin image to a height of at least 1', async () => {
  const services = createFakeServices();
  services.imagePicker.enqueueImage(createPng(1600, 1, () => '#FF0000'));

  const { value } = await createPhotoPipeline(services).pickPhoto('gallery', decodePhoto);

  expect(value.pixels).toMatchObject({ width: 512, height: 1 });
});
