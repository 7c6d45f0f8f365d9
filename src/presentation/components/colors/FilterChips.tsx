import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkerFilter } from '../../../domain/collection/markerFilter';
import type { Catalog } from '../../../domain/entities/catalog';
import { INK_LEVELS } from '../../../domain/entities/ownedMarker';
import { SORT_ORDERS } from '../../../domain/entities/settings';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionSheet';
import { FilterChip } from './FilterChip';

interface FilterChipsProps {
  filter: MarkerFilter;
  onChange: (filter: MarkerFilter) => void;
  resultCount: number;
}

/** Lists the series of `brandIds`, or of every brand when it is empty. */
function listSeriesOptions(catalog: Catalog, brandIds: readonly string[]): Option<string>[] {
  return catalog.series
    .filter(series => brandIds.length === 0 || brandIds.includes(series.brandId))
    .map(series => ({
      value: series.id,
      label: `${catalog.brandsById.get(series.brandId)?.name} ${series.name}`,
    }));
}

export function FilterChips({ filter, onChange, resultCount }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { ownedCount } = useCollection();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function changeBrands(brandIds: string[]): void {
    // A selected series of another brand would hide every marker.
    const seriesIds = listSeriesOptions(catalog, brandIds)
      .map(({ value }) => value)
      .filter(seriesId => filter.seriesIds.includes(seriesId));
    onChange({ ...filter, brandIds, seriesIds });
  }

  return (
    <ChipRow>
      <Chip
        kind="checkbox"
        label={t('colors.ownedFilter', { total: ownedCount })}
        isSelected={filter.isOwnedOnly}
        onPress={() => onChange({ ...filter, isOwnedOnly: !filter.isOwnedOnly })}
      />
      <FilterChip
        title={t('markers.brand')}
        options={catalog.brands.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={filter.brandIds}
        onChange={changeBrands}
        resultCount={resultCount}
      />
      <FilterChip
        title={t('markers.series')}
        options={listSeriesOptions(catalog, filter.brandIds)}
        selectedValues={filter.seriesIds}
        onChange={seriesIds => onChange({ ...filter, seriesIds })}
        resultCount={resultCount}
      />
      <FilterChip
        title={t('markers.ink')}
        options={INK_LEVELS.map(value => ({ value, label: t(`markers.inkLevel.${value}`) }))}
        selectedValues={filter.inkLevels}
        onChange={inkLevels => onChange({ ...filter, inkLevels })}
        resultCount={resultCount}
      />
      <OptionChip
        label={t(`colors.sortOrders.${settings.sortOrder}`)}
        title={t('colors.sort')}
        options={SORT_ORDERS.map(value => ({ value, label: t(`colors.sortOrders.${value}`) }))}
        selectedValue={settings.sortOrder}
        onSelect={sortOrder => updateSettings({ sortOrder })}
      />
    </ChipRow>
  );
}
