import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import { BUY_VERDICTS } from '../../../domain/shopping/buyCheck';
import { getMarkerSet } from '../../../domain/shopping/setCheck';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Footer } from '../../components/common/Footer';
import { GroupedList } from '../../components/common/GroupedList';
import { Section } from '../../components/common/Section';
import { StackScreen } from '../../components/common/StackScreen';
import { formatBrandAndSeries } from '../../components/markers/markerText';
import { CheckedMarkerRow } from '../../components/shopping/CheckedMarkerRow';
import { SetSummary } from '../../components/shopping/SetSummary';
import { useSetCheck } from '../../components/shopping/useSetCheck';
import { useCatalog } from '../../hooks/useCollection';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';

export function SetCheckScreen({ route }: ScreenProps<'SetCheck'>): ReactElement {
  const { t } = useTranslation();
  const { addMarkerSource } = useCollectionActions();
  const { showUndo } = useSnackbar();
  const catalog = useCatalog();
  const set = getMarkerSet(catalog, route.params.setId);
  const seriesTitle = formatBrandAndSeries(resolveMarker(catalog, set.markerIds[0]));
  const setCheck = useSetCheck(set);
  const unownedCount = set.markerIds.length - setCheck.owned.length;

  function addSet(): void {
    showUndo(t('markers.addedCount', { count: unownedCount }), addMarkerSource(set));
  }

  return (
    <StackScreen title={set.name}>
      <GroupedList
        header={
          <Card accessible padding="m" marginVertical="xs">
            <Section
              title={seriesTitle}
              detail={t('markers.markerCount', { count: set.markerIds.length })}
            >
              <SetSummary setCheck={setCheck} />
            </Section>
          </Card>
        }
        sections={BUY_VERDICTS.map(verdict => ({
          title: t(`shopping.sets.verdicts.${verdict}`),
          items: setCheck[verdict],
        }))}
        renderRow={checkedMarker => <CheckedMarkerRow {...checkedMarker} />}
      />
      {unownedCount > 0 && (
        <Footer>
          <Button flex={1} label={t('shopping.sets.bought')} onPress={addSet} />
        </Footer>
      )}
    </StackScreen>
  );
}
