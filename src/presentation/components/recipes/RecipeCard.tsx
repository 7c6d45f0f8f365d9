import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import type { Recipe } from '../../../domain/entities/recipe';
import { useCatalog } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { joinDetails } from '../markers/markerText';
import { StoredPhoto } from '../photos/StoredPhoto';
import { useSourceBrandLabel } from './useSourceBrandLabel';

interface RecipeCardProps {
  recipe: Recipe;
  isSelected: boolean;
  onPress: () => void;
}

const PREVIEW_HEIGHT = 68;
const MAX_STRIPE_COUNT = 24;
const MAX_CODE_COUNT_BESIDE_PHOTO = 4;

export function RecipeCard({ recipe, isSelected, onPress }: RecipeCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, markerIds, photoName } = recipe;
  const markers = resolveMarkers(useCatalog(), markerIds.slice(0, MAX_STRIPE_COUNT));
  const details = joinDetails(
    t('markers.markerCount', { count: markerIds.length }),
    useSourceBrandLabel(recipe),
  );
  const hasCodes = photoName === undefined || markers.length <= MAX_CODE_COUNT_BESIDE_PHOTO;
  return (
    <Card isSelected={isSelected} marginBottom="m">
      <Touchable
        aria-label={`${title}, ${details}`}
        aria-selected={isSelected}
        onPress={() => onPress()}
        padding="m"
        gap="s"
      >
        {(photoName !== undefined || markers.length > 0) && (
          <Box flexDirection="row" gap="s" height={PREVIEW_HEIGHT}>
            {photoName ? (
              <StoredPhoto
                photoName={photoName}
                label={t('recipes.photo')}
                isThumbnail
                width={PREVIEW_HEIGHT}
              />
            ) : null}
            {markers.length > 0 && (
              <ColorStrip
                colors={markers}
                codePosition={hasCodes ? 'flex-end' : undefined}
                flex={1}
              />
            )}
          </Box>
        )}
        <Box>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{details}</Text>
        </Box>
      </Touchable>
    </Card>
  );
}
