import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ChartScope,
  listChartInks,
  listChartScopes,
} from '../../../domain/charts/chartContent';
import { useCollection } from '../../hooks/useCollection';

/** Returns what a chart can show. The first scope holds every owned colour; with none, it is empty. */
export function useChartScopes(): ChartScope[] {
  const { t } = useTranslation();
  const { markers } = useCollection();
  return useMemo(() => {
    const scopes = listChartScopes(markers);
    const inks = listChartInks(markers);
    const hasSeveralBrands = scopes.length > 0 && scopes[0].inks.length < inks.length;
    return hasSeveralBrands
      ? [{ id: 'all', name: t('markers.scopes.owned'), inks }, ...scopes]
      : scopes;
  }, [markers, t]);
}
