import { DiaryEditorScreen } from '../../screens/diary/DiaryEditorScreen';
import { DiaryEntryScreen } from '../../screens/diary/DiaryEntryScreen';
import { Stack } from '../stack';

export const diaryScreens = (
  <Stack.Group>
    <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
    <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
  </Stack.Group>
);
