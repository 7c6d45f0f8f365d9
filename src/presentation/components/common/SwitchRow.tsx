import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../store/contexts';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Shown below the title, inside the touch target. */
  children?: ReactNode;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  children,
}: SwitchRowProps): ReactElement {
  const { haptics } = useServices();

  function toggleSwitch(): void {
    haptics.triggerSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={toggleSwitch}
      padding="m"
      gap="m"
    >
      <Box flexDirection="row" alignItems="center" gap="m" minHeight={32}>
        <Box flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Box>
        <Box
          width={48}
          padding="xxs"
          borderRadius="round"
          alignItems={isOn ? 'flex-end' : 'flex-start'}
          backgroundColor={isOn ? 'accent' : 'outline'}
        >
          <Box width={24} height={24} borderRadius="round" backgroundColor="paper" />
        </Box>
      </Box>
      {children}
    </Touchable>
  );
}
