import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Idea } from '../../../domain/entities/idea';
import { getIdeaText } from '../../../infrastructure/i18n/ideaText';
import { Box } from '../common/Box';
import { Text } from '../common/Text';

interface IdeaSummaryProps {
  idea: Idea;
  /** The line above the title. */
  label: string;
}

export function IdeaSummary({ idea, label }: IdeaSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { title, summary } = getIdeaText(t, idea);
  return (
    <Box gap="xs">
      <Text variant="labelStrong" color="accentText">
        {label}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="bodyMuted">{summary}</Text>
    </Box>
  );
}
