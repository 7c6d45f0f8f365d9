import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkerSet } from '../../../domain/entities/catalog';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SetSummary } from './SetSummary';
import { useSetCheck } from './useSetCheck';

interface SetCardProps {
  set: MarkerSet;
  onPress: () => void;
}

export function SetCard({ set, onPress }: SetCardProps): ReactElement {
  const { t } = useTranslation();
  const setCheck = useSetCheck(set);
  return (
    <Card marginTop="xs" marginBottom="s">
      <Touchable onPress={() => onPress()} padding="m" gap="m">
        <Box flexDirection="row" alignItems="center" gap="s">
          <Box flex={1}>
            <Text variant="bodyStrong">{set.name}</Text>
            <Text variant="caption">
              {t('markers.markerCount', { count: set.markerIds.length })}
            </Text>
          </Box>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Box>
        <SetSummary setCheck={setCheck} />
      </Touchable>
    </Card>
  );
}
