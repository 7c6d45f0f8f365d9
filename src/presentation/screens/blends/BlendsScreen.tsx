import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { collectBlendTrios } from '../../../domain/blends/blendTrios';
import { getInksByBrandId } from '../../../domain/catalog/brandInks';
import { sortMarkers } from '../../../domain/catalog/sortMarkers';
import { groupBy } from '../../../domain/common/groupBy';
import { COLOR_FAMILIES, type ColorFamily } from '../../../domain/entities/marker';
import { BlendTrioCard } from '../../components/blends/BlendTrioCard';
import { Box } from '../../components/common/Box';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { LoadingState } from '../../components/common/LoadingState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { VirtualList } from '../../components/common/VirtualList';
import { NoMarkersState } from '../../components/markers/NoMarkersState';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useSteppedResult } from '../../hooks/useSteppedResult';

export function BlendsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { usableMarkers } = useCollection();
  const [chosenFamily, setChosenFamily] = useState<ColorFamily>();

  const markersByFamily = useMemo(
    () => groupBy(usableMarkers, ({ family }) => family),
    [usableMarkers],
  );
  const families = COLOR_FAMILIES.filter(family => markersByFamily.has(family));
  const selectedFamily = families.find(family => family === chosenFamily) ?? families[0];
  const collectTrios = useCallback(
    () =>
      collectBlendTrios(
        sortMarkers(markersByFamily.get(selectedFamily) ?? [], 'hue'),
        usableMarkers,
        getInksByBrandId(catalog),
      ),
    [markersByFamily, selectedFamily, usableMarkers, catalog],
  );
  const trios = useSteppedResult(collectTrios);

  return (
    <StackScreen title={t('tools.items.Blends.title')}>
      <ChipRow>
        {families.map(family => (
          <Chip
            key={family}
            kind="radio"
            label={t(`markers.families.${family}`)}
            isSelected={family === selectedFamily}
            onPress={() => setChosenFamily(family)}
          />
        ))}
      </ChipRow>
      {!trios && <LoadingState message={t('blends.loading')} />}
      {trios?.length === 0 && (
        <ScrollContent>
          <NoMarkersState title={t('blends.empty.title')} message={t('blends.empty.message')} />
        </ScrollContent>
      )}
      {trios && trios.length > 0 && (
        <VirtualList
          data={trios}
          scrollResetKey={selectedFamily}
          ListHeaderComponent={
            <Text variant="caption" paddingVertical="m">
              {t('blends.intro')}
            </Text>
          }
          renderItem={({ item: trio }) => (
            <Box paddingBottom="m">
              <BlendTrioCard trio={trio} />
            </Box>
          )}
        />
      )}
    </StackScreen>
  );
}
