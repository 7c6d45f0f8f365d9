import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Muted text at the end of the title line, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Extends the one-line action label to a 44 pt target. */
const ACTION_HIT_SLOP = 13;

export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Box gap="s">
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="m"
      >
        <Text role="heading" variant="bodyStrong" flexShrink={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()} hitSlop={ACTION_HIT_SLOP}>
            <Text variant="label" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Box>
      {children}
    </Box>
  );
}
