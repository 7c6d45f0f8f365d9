import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement, ReactNode } from 'react';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface QuestionCardProps {
  title: string;
  message: string;
  /** The Chips that answer the question. */
  children: ReactNode;
}

/** Asks the user to settle something that the text of a recipe leaves open. */
export function QuestionCard({ title, message, children }: QuestionCardProps): ReactElement {
  return (
    <Card padding="m" paddingBottom="s" gap="xs">
      <Box accessible flexDirection="row" gap="s">
        <Icon icon={CircleQuestionMark} size={18} color="accentText" />
        <Box flex={1} gap="xxs">
          <Text variant="labelStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Box>
      </Box>
      <ChipGroup>{children}</ChipGroup>
    </Card>
  );
}
