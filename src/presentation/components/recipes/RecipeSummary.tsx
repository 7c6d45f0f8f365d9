import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Marker } from '../../../domain/entities/marker';
import type { Recipe } from '../../../domain/entities/recipe';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';
import { joinDetails } from '../markers/markerText';
import { StoredPhoto } from '../photos/StoredPhoto';
import { useSourceBrandLabel } from './useSourceBrandLabel';

interface RecipeSummaryProps {
  recipe: Recipe;
  markers: readonly Marker[];
}

const MAX_PHOTO_HEIGHT = 260;

/** The photo, colours, source brand and date at the top of a recipe. */
export function RecipeSummary({ recipe, markers }: RecipeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const sourceBrandLabel = useSourceBrandLabel(recipe);
  const { photoName, updatedAt } = recipe;
  return (
    <Box gap="s">
      {photoName ? (
        <StoredPhoto
          photoName={photoName}
          label={t('recipes.photo')}
          resizeMode="contain"
          width="100%"
          height={Math.min(MAX_PHOTO_HEIGHT, windowHeight / 2)}
          borderRadius="card"
        />
      ) : null}
      {markers.length > 0 && (
        <ColorStrip
          colors={markers}
          codePosition={photoName ? 'center' : 'flex-end'}
          height={photoName ? 52 : 132}
          borderRadius="card"
        />
      )}
      <Text variant="caption">
        {joinDetails(sourceBrandLabel, formatDate(new Date(updatedAt)))}
      </Text>
    </Box>
  );
}
