import SwatchBook from 'lucide-react-native/icons/swatch-book';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { MarkerRow } from '../markers/MarkerRow';
import type { KeptPicks } from './useKeptPicks';

interface KeptPicksSheetProps {
  keptPicks: KeptPicks;
  onClose: () => void;
}

export function KeptPicksSheet({
  keptPicks: { picks, markerIds, removePick },
  onClose,
}: KeptPicksSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const hasUsableMarkers = useCollection().usableMarkers.length > 0;

  function startPalette(): void {
    onClose();
    navigation.navigate('PaletteEditor', {
      start: { kind: 'markers', markerIds, source: 'photo' },
    });
  }

  return (
    <Sheet title={t('match.kept')} onClose={onClose}>
      <ScrollContent paddingBottom="xs">
        <RowGroup>
          {picks.map(({ point, hex, match }) => (
            <MarkerRow
              key={`${point.x},${point.y}`}
              {...match}
              referenceHex={hex}
              onPress={openMarker}
              trailing={
                <IconButton
                  icon={X}
                  size={18}
                  color="textMuted"
                  label={t('match.removePick', { hex })}
                  onPress={() => removePick(point)}
                />
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.done')} onPress={onClose} />
        {hasUsableMarkers && (
          <Button
            flex={2}
            icon={SwatchBook}
            label={t('markerDetail.startPalette')}
            onPress={startPalette}
          />
        )}
      </Footer>
    </Sheet>
  );
}
