'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';
import { getContrastingTextColor } from '../../domain/color/contrast';
import type { WidgetSwatch } from './widgetContent';

interface SwatchWidgetProps {
  swatch: WidgetSwatch;
}

export function SwatchWidget({ swatch: { hex, code } }: SwatchWidgetProps): ReactElement {
  return (
    <FlexWidget style={{ ...styles.swatch, backgroundColor: hex as HexColor }}>
      {code && (
        <TextWidget
          text={code}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ ...styles.code, color: getContrastingTextColor(hex) }}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  // `flex` is a LinearLayout weight, which gives equal widths only when `width` is 0.
  swatch: {
    flex: 1,
    width: 0,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  code: { marginBottom: 6, fontFamily: 'Inter-SemiBold', fontSize: 13 },
} as const;
