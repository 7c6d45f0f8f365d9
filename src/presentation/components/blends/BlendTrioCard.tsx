import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlendTrio } from '../../../domain/blends/blendTrios';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GradientStrip } from '../markers/GradientStrip';
import { MarkerRow } from '../markers/MarkerRow';
import { WishlistButton } from '../shopping/WishlistButton';

interface BlendTrioCardProps {
  trio: BlendTrio;
}

export function BlendTrioCard({
  trio: { markers, isEstimate, missingMarker },
}: BlendTrioCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const markerIds = markers.map(({ id }) => id);
  const [light, mid, dark] = markers.map(({ code }) => code);
  const title = t('blends.trioTitle', { light, mid, dark });
  const brandNames = markers.map(({ brandName }) => brandName);
  const brandLabel = new Set(brandNames).size === 1 ? brandNames[0] : brandNames.join(', ');

  function createRecipe(): void {
    navigation.navigate('RecipeEditor', {
      initialValues: { title, markerIds, steps: t('blends.recipeSteps', { light, mid, dark }) },
    });
  }

  return (
    <Card>
      <Touchable
        aria-label={title}
        accessibilityHint={t('common.easel')}
        onPress={() => navigation.navigate('Easel', { markerIds })}
      >
        <GradientStrip colors={markers} height={60} borderRadius="none" />
      </Touchable>
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <Box flexGrow={1} flexBasis={100} paddingLeft="m" paddingVertical="s">
          <Text variant="captionStrong">{brandLabel}</Text>
          <Text variant="caption">
            {t(isEstimate ? 'markers.estimate' : 'blends.makerNumbering')}
          </Text>
        </Box>
        {!missingMarker && (
          <Button
            variant="text"
            isCompact
            icon={NotebookPen}
            label={t('blends.saveRecipe')}
            onPress={createRecipe}
          />
        )}
      </Box>
      {missingMarker && (
        <MarkerRow
          marker={missingMarker}
          note={t('blends.completes')}
          onPress={openMarker}
          trailing={<WishlistButton marker={missingMarker} />}
        />
      )}
    </Card>
  );
}
