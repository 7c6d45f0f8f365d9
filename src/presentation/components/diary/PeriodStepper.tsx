import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface StepButton {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface PeriodStepperProps {
  title: string;
  previousButton: StepButton;
  nextButton: StepButton;
}

/** The name of a period between the buttons that go to the one before and the one after. */
export function PeriodStepper({
  title,
  previousButton,
  nextButton,
}: PeriodStepperProps): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center">
      <IconButton icon={ChevronLeft} {...previousButton} />
      <Text variant="bodyStrong" textAlign="center" flex={1}>
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...nextButton} />
    </Box>
  );
}
