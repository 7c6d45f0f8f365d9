import { IdeaDetailScreen } from '../../screens/ideas/IdeaDetailScreen';
import { Stack } from '../stack';

export const ideaScreens = (
  <Stack.Group>
    <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
  </Stack.Group>
);
