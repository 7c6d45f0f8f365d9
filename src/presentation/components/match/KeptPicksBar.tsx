import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { KeptPicksSheet } from './KeptPicksSheet';
import type { KeptPicks } from './useKeptPicks';

interface KeptPicksBarProps {
  keptPicks: KeptPicks;
}

/** Stays below the results, with the kept colours and a button for the easel. */
export function KeptPicksBar({ keptPicks }: KeptPicksBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { picks, markerIds } = keptPicks;
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="l"
      paddingHorizontal="l"
      paddingVertical="s"
      borderTopWidth={1}
      borderColor="divider"
    >
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        flex={1}
        justifyContent="center"
        gap="xs"
        minHeight={MIN_TARGET_SIZE}
      >
        <Box flexDirection="row" alignItems="center" gap="xs">
          <Text variant="labelStrong" numberOfLines={1} flexShrink={1}>
            {t('match.kept')}
          </Text>
          <Icon icon={ChevronUp} size={16} color="textMuted" />
        </Box>
        <ColorStrip colors={picks} height={18} borderRadius="round" />
      </Touchable>
      <Button
        isCompact
        icon={Maximize}
        label={t('common.easel')}
        onPress={() => navigation.navigate('Easel', { markerIds })}
      />
      {isSheetOpen && (
        <KeptPicksSheet keptPicks={keptPicks} onClose={() => setIsSheetOpen(false)} />
      )}
    </Box>
  );
}
