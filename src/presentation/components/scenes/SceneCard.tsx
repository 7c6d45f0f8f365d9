import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import type { Scene } from '../../../domain/entities/scene';
import { createScenePreview } from '../../../domain/scenes/scenePreview';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { SceneCoverage } from './SceneCoverage';
import { getSceneTitle } from './sceneText';
import { SceneVignette } from './SceneVignette';

interface SceneCardProps {
  scene: Scene;
  /** The card shows the scene's target colours when this is undefined. */
  usableMarkers: readonly Marker[] | undefined;
  onPress: (scene: Scene) => void;
}

export const SceneCard = memo(({ scene, usableMarkers, onPress }: SceneCardProps): ReactElement => {
  const { t } = useTranslation();
  const preview = useMemo(
    () => usableMarkers && createScenePreview(scene, usableMarkers),
    [scene, usableMarkers],
  );
  const hexes = preview?.hexes ?? scene.targets.map(({ hex }) => hex);
  const stripColors = hexes.filter(hex => hex !== undefined).map(hex => ({ hex }));
  return (
    <Touchable onPress={() => onPress(scene)} flexGrow={1}>
      <Card flexGrow={1}>
        <SceneVignette shapes={scene.shapes} hexes={hexes} />
        <Box flexGrow={1} padding="s" gap="xs">
          <ColorStrip colors={stripColors} height={24} borderRadius="small" marginBottom="xs" />
          <Text variant="labelStrong" flexGrow={1}>
            {getSceneTitle(t, scene.id)}
          </Text>
          {preview && (
            <SceneCoverage coveredCount={preview.coveredCount} targetCount={scene.targets.length} />
          )}
        </Box>
      </Card>
    </Touchable>
  );
});
