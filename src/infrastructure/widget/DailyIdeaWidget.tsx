// The widget library calls components as plain functions, so they cannot use hooks.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { SwatchWidget } from './SwatchWidget';
import type { WidgetContent } from './widgetContent';

interface DailyIdeaWidgetProps {
  content: WidgetContent;
  themeName: 'light' | 'dark';
}

/** This layer cannot import the app's theme. A test keeps these tokens equal to it. */
export const WIDGET_COLORS = {
  light: { surface: '#FFFFFF', text: '#111111', accentText: '#7D5C0C' },
  dark: { surface: '#1A1A1A', text: '#FFFFFF', accentText: '#D4A843' },
} as const;

export function DailyIdeaWidget({ content, themeName }: DailyIdeaWidgetProps): ReactElement {
  const { title, subtitle, swatches, url } = content;
  const colors = WIDGET_COLORS[themeName];
  return (
    <FlexWidget
      accessibilityLabel={`${title}. ${subtitle}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      style={{ ...styles.card, backgroundColor: colors.surface }}
    >
      <FlexWidget style={styles.swatchRow}>
        {swatches.map((swatch, swatchIndex) => (
          <SwatchWidget key={swatchIndex} swatch={swatch} />
        ))}
      </FlexWidget>
      <FlexWidget style={styles.caption}>
        <TextWidget
          text={title}
          maxLines={1}
          truncate="END"
          style={{ ...styles.title, color: colors.text }}
        />
        <TextWidget
          text={subtitle}
          maxLines={2}
          truncate="END"
          style={{ ...styles.subtitle, color: colors.accentText }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: { width: 'match_parent', height: 'match_parent', borderRadius: 20, overflow: 'hidden' },
  swatchRow: { flex: 1, flexDirection: 'row', width: 'match_parent', height: 0 },
  caption: { width: 'match_parent', paddingHorizontal: 16, paddingVertical: 10 },
  title: { fontFamily: 'Inter-ExtraBold', fontSize: 17 },
  subtitle: { fontFamily: 'Inter-Medium', fontSize: 12 },
} as const;
