import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isEveryColorDry } from '../../../domain/collection/collection';
import type { Scene } from '../../../domain/entities/scene';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { useCollection } from '../../hooks/useCollection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Notice } from '../common/Notice';
import { TileGrid } from '../common/TileGrid';
import { SceneCard } from './SceneCard';

interface SceneGridProps {
  scenes: readonly Scene[];
  scrollResetKey: string;
}

const MIN_PHONE_CARD_WIDTH = 136;
const MIN_TABLET_CARD_WIDTH = 210;

/** Cards that open the palette editor, below a prompt while the user has too few markers. */
export function SceneGrid({ scenes, scrollResetKey }: SceneGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const collection = useCollection();
  const hasEnoughMarkers = canBuildPalettes(collection.usableMarkers);
  const sections = useMemo(() => [{ items: scenes }], [scenes]);

  const openScene = useCallback(
    (scene: Scene) =>
      navigation.navigate('PaletteEditor', { start: { kind: 'scene', sceneId: scene.id } }),
    [navigation],
  );

  const addMarkersPrompt = (
    <Box paddingBottom="m">
      <Notice
        title={t('palettes.notes.tooFewMarkers')}
        message={t(isEveryColorDry(collection) ? 'markers.allDry' : 'scenes.noMarkers.message')}
        action={{ label: t('markers.addMarkers'), onPress: () => navigation.navigate('Brands') }}
      />
    </Box>
  );

  return (
    <TileGrid
      sections={sections}
      minTileWidth={isTablet ? MIN_TABLET_CARD_WIDTH : MIN_PHONE_CARD_WIDTH}
      header={hasEnoughMarkers ? undefined : addMarkersPrompt}
      scrollResetKey={scrollResetKey}
      renderTile={scene => (
        <SceneCard
          scene={scene}
          usableMarkers={hasEnoughMarkers ? collection.usableMarkers : undefined}
          onPress={openScene}
        />
      )}
    />
  );
}
