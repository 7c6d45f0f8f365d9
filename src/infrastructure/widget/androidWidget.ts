import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { Widget } from '../../domain/ports/widget';
import { renderDailyIdeaWidget } from './renderDailyIdeaWidget';
import type { WidgetServices } from './widgetContent';

/** The simple name of the RNWidgetProvider subclass in the Android project. */
export const WIDGET_NAME = 'DailyIdeaWidget';

/** Nothing is rendered on iOS, or while the home screen has no widget. */
export function createWidget(services: WidgetServices): Widget {
  return {
    requestUpdate: () =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderDailyIdeaWidget(services),
      }),
  };
}

/** Registers the headless task that Android starts when a widget is added, resized or due an update. */
export function registerWidgetTask(services: WidgetServices): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      renderWidget(await renderDailyIdeaWidget(services));
    }
  });
}
