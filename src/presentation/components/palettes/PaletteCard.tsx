import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { getAvailability } from '../../../domain/palettes/availability';
import { listMarkers } from '../../../domain/palettes/paletteColors';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { joinDetails } from '../markers/markerText';
import { getPaletteName, getSourceLabel } from './paletteLabels';
import { PaletteMenuButton } from './PaletteMenuButton';

interface PaletteCardProps {
  palette: Palette;
  hasDraft: boolean;
  isSelected: boolean;
  onPress: (palette: Palette) => void;
  onRename: (palette: Palette) => void;
}

export function PaletteCard({
  palette,
  hasDraft,
  isSelected,
  onPress,
  onRename,
}: PaletteCardProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const name = getPaletteName(t, palette, catalog);
  const markers = listMarkers(catalog, palette.colors);
  const unavailableCount = markers.filter(
    marker => getAvailability(collection, marker) !== 'available',
  ).length;
  const summary = joinDetails(
    getSourceLabel(t, palette),
    t('markers.markerCount', { count: markers.length }),
  );
  const status = joinDetails(
    hasDraft && t('palettes.draft.status'),
    unavailableCount > 0 && t('palettes.list.unavailableCount', { count: unavailableCount }),
  );

  return (
    <Card isSelected={isSelected} flexGrow={1}>
      <Touchable
        aria-label={joinDetails(name, summary, status)}
        aria-selected={isSelected}
        onPress={() => onPress(palette)}
      >
        <ColorStrip colors={markers} codePosition="flex-end" height={84} borderRadius="none" />
        <Box padding="m" paddingRight="xxl" marginRight="l">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{summary}</Text>
          {status ? (
            <Text variant="captionStrong" color="accentText">
              {status}
            </Text>
          ) : null}
        </Box>
      </Touchable>
      <Box position="absolute" top={92} right={2}>
        {/* The key resets the menu's sheets when the list reuses this card for another palette. */}
        <PaletteMenuButton key={palette.id} palette={{ ...palette, name }} onRename={onRename} />
      </Box>
    </Card>
  );
}
