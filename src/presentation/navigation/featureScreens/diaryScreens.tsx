import { DiaryEditorScreen } from '../../screens/diary/DiaryEditorScreen';
import { DiaryEntryScreen } from '../../screens/diary/DiaryEntryScreen';
import { DiaryPhotosScreen } from '../../screens/diary/DiaryPhotosScreen';
import { DiaryStatisticsScreen } from '../../screens/diary/DiaryStatisticsScreen';
import { Stack } from '../stack';

export const diaryScreens = (
  <Stack.Group>
    <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
    <Stack.Screen name="DiaryEditor" component={DiaryEditorScreen} />
    <Stack.Screen name="DiaryStatistics" component={DiaryStatisticsScreen} />
    {/* The iOS back swipe would compete with panning a zoomed photo. */}
    <Stack.Screen
      name="DiaryPhotos"
      component={DiaryPhotosScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
