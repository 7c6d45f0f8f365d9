import { SceneGalleryScreen } from '../../screens/scenes/SceneGalleryScreen';
import { Stack } from '../stack';

export const sceneScreens = (
  <Stack.Group>
    <Stack.Screen name="SceneGallery" component={SceneGalleryScreen} />
  </Stack.Group>
);
