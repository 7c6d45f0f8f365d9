import type { ReactElement } from 'react';
import { useServices } from '../../store/contexts';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name that screen readers announce for the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices();

  function selectValue(value: Value): void {
    haptics.triggerSelection();
    onSelect(value);
  }

  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      borderRadius="button"
      backgroundColor="surfaceRaised"
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            flexGrow={1}
            flexShrink={1}
            minWidth={`${70 / values.length}%`}
            minHeight={MIN_TARGET_SIZE}
            padding="xs"
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal="xs"
              borderRadius="swatch"
              backgroundColor={isSelected ? 'surfaceSelected' : 'transparent'}
            >
              <Text
                variant="labelStrong"
                color={isSelected ? 'text' : 'textMuted'}
                textAlign="center"
              >
                {getLabel(value)}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
