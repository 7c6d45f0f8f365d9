import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getInksByBrandId } from '../../../domain/catalog/brandInks';
import { selectSignatureMarkers } from '../../../domain/catalog/previewColors';
import type { BrandMatch } from '../../../domain/catalog/searchBrands';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';

export function BrandRow({ brand, series }: BrandMatch): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inks = getInksByBrandId(useCatalog()).get(brand.id);
  const signatureMarkers = useMemo(() => selectSignatureMarkers(inks ?? []), [inks]);
  const ownedCount = useCollection().markers.filter(marker => marker.brandId === brand.id).length;
  return (
    <ListRow
      title={brand.name}
      subtitle={series?.name ?? t('markers.colorCount', { count: inks?.length ?? 0 })}
      leading={<ColorStrip colors={signatureMarkers} width={64} height={40} />}
      trailing={
        <>
          {ownedCount > 0 && (
            <Text
              variant="captionStrong"
              color="accentText"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('setup.ownedCount', { count: ownedCount })}
            </Text>
          )}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </>
      }
      onPress={() => navigation.navigate('BrandSetup', { brandId: brand.id, seriesId: series?.id })}
    />
  );
}
