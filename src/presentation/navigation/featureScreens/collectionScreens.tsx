import { CustomMarkerEditorScreen } from '../../screens/customMarkers/CustomMarkerEditorScreen';
import { ImportExportScreen } from '../../screens/importExport/ImportExportScreen';
import { Stack } from '../stack';

export const collectionScreens = (
  <Stack.Group>
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="CustomMarkerEditor" component={CustomMarkerEditorScreen} />
  </Stack.Group>
);
