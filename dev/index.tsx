// Browser preview. Query parameters:
//   sample         fills an empty preview with sample data; sample=large owns the whole catalog
//   route, params  open a screen directly; params is JSON
//   camera=denied  refuses the camera permission
//   offline, aiFailure, aiModel  set the state of the AI stand-in
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { App } from '../src/App';
import { DEFAULT_SETTINGS } from '../src/domain/entities/settings';
import { createLargeUserData } from '../test/support/largeUserData';
import { createNavigationState } from '../test/support/navigationState';
import { seedUserData } from '../test/support/storage';
import { seedSampleData } from './sampleData/seedSampleData';
import { createPreviewServices } from './services/previewServices';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const routeName = query.get('route');
  const services = await createPreviewServices(query);
  await loadAsync({
    'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
    'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
    'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
    'Inter-ExtraBold': require('../assets/fonts/Inter-ExtraBold.ttf'),
  });

  const isStorageEmpty = (await services.storage.getAllKeys()).length === 0;
  if (isStorageEmpty && (routeName || query.has('sample'))) {
    await seedUserData(services, { settings: [{ ...DEFAULT_SETTINGS, onboardingDone: true }] });
  }
  if (isStorageEmpty && query.has('sample')) {
    await (query.get('sample') === 'large'
      ? seedUserData(services, createLargeUserData())
      : seedSampleData(services));
  }

  const navigationState = routeName
    ? createNavigationState(routeName, JSON.parse(query.get('params') ?? '{}'))
    : undefined;
  registerRootComponent(() => <App services={services} initialNavigationState={navigationState} />);
}

startPreview();
