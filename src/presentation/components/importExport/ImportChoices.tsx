import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionImport, ImportOptions } from '../../../domain/collection/matchImportRows';
import { rankSeriesIds } from '../../../domain/collection/seriesRanking';
import { groupBy } from '../../../domain/common/groupBy';
import { useCatalog } from '../../hooks/useCollection';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { ChoiceRow } from './ChoiceRow';

export interface ImportChoicesProps {
  collectionImport: CollectionImport;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}

/** The brand, series and numbering that the imported text leaves open. */
export function ImportChoices({
  collectionImport: { rejectedRows, assumedSeriesIds, decidingNumbering },
  options,
  onChangeOptions,
}: ImportChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { brandId, preferredSeriesIds = [] } = options;
  const hasRowsWithoutBrand =
    brandId !== undefined || rejectedRows.some(({ cause }) => cause === 'missingBrand');
  const assumedSeriesByBrandId = useMemo(() => {
    const assumedSeries = rankSeriesIds(assumedSeriesIds).flatMap(
      id => catalog.seriesById.get(id) ?? [],
    );
    return groupBy(assumedSeries, series => series.brandId);
  }, [assumedSeriesIds, catalog]);

  if (!hasRowsWithoutBrand && assumedSeriesByBrandId.size === 0 && !decidingNumbering) {
    return null;
  }
  return (
    <RowGroup>
      {hasRowsWithoutBrand && (
        <ChoiceRow
          title={t('importExport.choices.brand')}
          subtitle={t('importExport.choices.brandHint')}
          choices={catalog.brands.filter(brand => brand.seriesIds.length > 0)}
          selectedId={brandId}
          onSelect={id => onChangeOptions({ ...options, brandId: id })}
        />
      )}
      {Array.from(assumedSeriesByBrandId.values(), ([mainSeries]) => (
        <ChoiceRow
          key={mainSeries.brandId}
          title={t('importExport.choices.series', {
            brand: catalog.brandsById.get(mainSeries.brandId)?.name,
          })}
          subtitle={t('importExport.choices.seriesHint')}
          choices={catalog.series.filter(series => series.brandId === mainSeries.brandId)}
          selectedId={mainSeries.id}
          onSelect={id =>
            onChangeOptions({ ...options, preferredSeriesIds: [id, ...preferredSeriesIds] })
          }
        />
      ))}
      {decidingNumbering && (
        <SwitchRow
          title={t('importExport.choices.oldCodes')}
          subtitle={t('importExport.choices.oldCodesHint')}
          isOn={(options.numbering ?? decidingNumbering) === 'old'}
          onChange={isOld => onChangeOptions({ ...options, numbering: isOld ? 'old' : 'current' })}
        />
      )}
    </RowGroup>
  );
}
