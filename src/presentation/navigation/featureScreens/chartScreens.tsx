import { ChartReaderScreen } from '../../screens/charts/ChartReaderScreen';
import { SwatchChartScreen } from '../../screens/charts/SwatchChartScreen';
import { Stack } from '../stack';

export const chartScreens = (
  <Stack.Group>
    <Stack.Screen name="SwatchChart" component={SwatchChartScreen} />
    <Stack.Screen name="ChartReader" component={ChartReaderScreen} />
  </Stack.Group>
);
