import { EaselScreen } from '../../screens/palettes/EaselScreen';
import { PaletteEditorScreen } from '../../screens/palettes/PaletteEditorScreen';
import { PaletteImportScreen } from '../../screens/palettes/PaletteImportScreen';
import { SchemePickerScreen } from '../../screens/palettes/SchemePickerScreen';
import { Stack } from '../stack';

export const paletteScreens = (
  <Stack.Group>
    <Stack.Screen name="PaletteEditor" component={PaletteEditorScreen} />
    <Stack.Screen name="PaletteImport" component={PaletteImportScreen} />
    <Stack.Screen name="SchemePicker" component={SchemePickerScreen} />
    <Stack.Screen
      name="Easel"
      component={EaselScreen}
      options={{ animation: 'fade', autoHideHomeIndicator: true }}
    />
  </Stack.Group>
);
