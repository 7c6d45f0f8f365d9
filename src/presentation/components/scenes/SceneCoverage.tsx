import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface SceneCoverageProps {
  coveredCount: number;
  targetCount: number;
}

/** How many of a scene's colours the user has a marker for. */
export function SceneCoverage({ coveredCount, targetCount }: SceneCoverageProps): ReactElement {
  const { t } = useTranslation();
  const isComplete = coveredCount === targetCount;
  const color = isComplete ? 'text' : 'textMuted';
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Icon icon={isComplete ? CircleCheck : CircleDashed} size={13} color={color} />
      <Text variant="caption" color={color} flexShrink={1}>
        {t('scenes.coverage', { coveredCount, targetCount })}
      </Text>
    </Box>
  );
}
