import { getBundledCatalog } from '../../src/data/catalog/loadCatalog';
import { createPhotoPipeline } from '../../src/data/photos/photoPipeline';
import { createPhotoStore } from '../../src/data/photos/photoStore';
import type { UserData } from '../../src/data/storage/recordTypes';
import type { Services } from '../../src/domain/ports/services';
import { seedUserData } from '../../test/support/storage';
import { createSampleCharts } from './sampleCharts';
import { createSampleCollection } from './sampleCollection';
import type { SampleContext } from './sampleContext';
import { createSampleDiary } from './sampleDiary';
import { createSamplePalettes } from './samplePalettes';
import { createSampleRecipes } from './sampleRecipes';
import { createSampleWishlist } from './sampleWishlist';

type SampleFactory = (context: SampleContext) => Partial<UserData> | Promise<Partial<UserData>>;

const SAMPLE_FACTORIES: SampleFactory[] = [
  createSampleCollection,
  createSamplePalettes,
  createSampleRecipes,
  createSampleCharts,
  createSampleWishlist,
  createSampleDiary,
];

export async function seedSampleData(services: Services): Promise<void> {
  const generationId = await seedUserData(services, {});
  const photoStore = createPhotoStore(services, createPhotoPipeline(services), generationId);
  const context: SampleContext = {
    catalog: getBundledCatalog(),
    currentDate: services.clock.getCurrentDate(),
    async saveSvgPhoto(svg) {
      const image = await services.imageEncoder.loadImage(
        `data:image/svg+xml,${encodeURIComponent(svg)}`,
      );
      return photoStore.savePhoto(image);
    },
  };
  for (const createSample of SAMPLE_FACTORIES) {
    await seedUserData(services, await createSample(context));
  }
}
