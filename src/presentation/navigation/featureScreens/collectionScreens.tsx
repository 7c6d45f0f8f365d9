import { CustomMarkerEditorScreen } from '../../screens/customMarkers/CustomMarkerEditorScreen';
import { ImportExportScreen } from '../../screens/importExport/ImportExportScreen';
import { ImportPreviewScreen } from '../../screens/importExport/ImportPreviewScreen';
import { Stack } from '../stack';

export const collectionScreens = (
  <Stack.Group>
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <Stack.Screen name="CustomMarkerEditor" component={CustomMarkerEditorScreen} />
  </Stack.Group>
);
