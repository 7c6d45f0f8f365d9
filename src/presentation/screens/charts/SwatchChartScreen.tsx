import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartWorkspace } from '../../components/charts/ChartWorkspace';
import type { ChartStyle } from '../../components/charts/useChartDocument';
import { useChartScopes } from '../../components/charts/useChartScopes';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { NoMarkersState } from '../../components/markers/NoMarkersState';

interface SwatchChartScreenProps {
  initialStyle?: ChartStyle;
}

export function SwatchChartScreen({
  initialStyle = 'filled',
}: SwatchChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const scopes = useChartScopes();
  return (
    <StackScreen title={t('charts.title')}>
      {scopes.length > 0 ? (
        <ChartWorkspace scopes={scopes} initialStyle={initialStyle} />
      ) : (
        <ScrollContent>
          <NoMarkersState title={t('charts.empty.title')} message={t('charts.empty.message')} />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
