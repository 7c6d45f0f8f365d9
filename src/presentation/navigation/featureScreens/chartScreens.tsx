import { ChartReaderScreen } from '../../screens/charts/ChartReaderScreen';
import { SwatchChartScreen } from '../../screens/charts/SwatchChartScreen';
import { MeasureColorScreen } from '../../screens/measuredColor/MeasureColorScreen';
import { Stack } from '../stack';

export const chartScreens = (
  <Stack.Group>
    <Stack.Screen name="SwatchChart" component={SwatchChartScreen} />
    <Stack.Screen name="BlankChart">
      {() => <SwatchChartScreen initialStyle="blank" />}
    </Stack.Screen>
    <Stack.Screen name="ChartReader" component={ChartReaderScreen} />
    <Stack.Screen name="MeasureColor" component={MeasureColorScreen} />
  </Stack.Group>
);
