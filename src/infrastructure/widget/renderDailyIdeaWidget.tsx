import type { WidgetRepresentation } from 'react-native-android-widget';
import { DailyIdeaWidget } from './DailyIdeaWidget';
import { loadWidgetContent, type WidgetServices } from './widgetContent';

/** Returns both themes. The launcher shows the one that matches the system. */
export async function renderDailyIdeaWidget(
  services: WidgetServices,
): Promise<WidgetRepresentation> {
  const content = await loadWidgetContent(services);
  return {
    light: <DailyIdeaWidget content={content} themeName="light" />,
    dark: <DailyIdeaWidget content={content} themeName="dark" />,
  };
}
