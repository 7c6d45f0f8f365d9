import { ChartReaderScreen } from '../../screens/charts/ChartReaderScreen';
import { SwatchChartScreen } from '../../screens/charts/SwatchChartScreen';
import { MeasureColorScreen } from '../../screens/measuredColor/MeasureColorScreen';
import { Stack } from '../stack';

/** From iOS 26 a swipe anywhere goes back, which would compete with dragging on a photo. */
const PHOTO_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const chartScreens = (
  <Stack.Group>
    <Stack.Screen name="SwatchChart" component={SwatchChartScreen} />
    <Stack.Screen name="BlankChart">
      {() => <SwatchChartScreen initialStyle="blank" />}
    </Stack.Screen>
    <Stack.Screen name="ChartReader" component={ChartReaderScreen} options={PHOTO_SCREEN_OPTIONS} />
    <Stack.Screen
      name="MeasureColor"
      component={MeasureColorScreen}
      options={PHOTO_SCREEN_OPTIONS}
    />
  </Stack.Group>
);
