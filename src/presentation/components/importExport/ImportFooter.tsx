import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionImport } from '../../../domain/collection/matchImportRows';
import { getEntryStatus, mergeImport } from '../../../domain/collection/mergeImport';
import { useRecords } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { combineChanges } from '../../store/recordStore';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { joinDetails } from '../markers/markerText';

interface ImportFooterProps {
  collectionImport: CollectionImport;
  isParsing: boolean;
  onImported: () => void;
}

export function ImportFooter({
  collectionImport,
  isParsing,
  onImported,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useSession();
  const { showUndo } = useSnackbar();
  const ownedMarkers = useRecords('ownedMarkers');
  const { entries, rejectedRows } = collectionImport;
  const [newCount, updatedCount] = useMemo(
    () =>
      ['new', 'updated'].map(
        status => entries.filter(entry => getEntryStatus(ownedMarkers, entry) === status).length,
      ),
    [entries, ownedMarkers],
  );

  function getConfirmLabel(): string {
    if (newCount > 0 && updatedCount > 0) {
      return t('importExport.preview.confirmBoth', { newCount, updatedCount });
    }
    if (updatedCount > 0) {
      return t('importExport.preview.confirmUpdate', { count: updatedCount });
    }
    return newCount > 0
      ? t('importExport.preview.confirm', { count: newCount })
      : t('importExport.preview.noChanges');
  }

  function applyImport(): void {
    const addedAt = services.clock.getCurrentDate().toISOString();
    const records = mergeImport(ownedMarkers, collectionImport, services.idGenerator, addedAt);
    const change = combineChanges([
      stores.customMarkers.applyChanges({ saved: records.customMarkers }),
      stores.ownedMarkers.applyChanges({ saved: records.ownedMarkers }),
    ]);
    const message = joinDetails(
      newCount > 0 && t('importExport.preview.imported', { count: newCount }),
      updatedCount > 0 && t('importExport.preview.updated', { count: updatedCount }),
      rejectedRows.length > 0 &&
        t('importExport.preview.rejectedCount', { count: rejectedRows.length }),
    );
    showUndo(message, change);
    onImported();
  }

  return (
    <Footer>
      <Button
        flex={1}
        label={getConfirmLabel()}
        isDisabled={newCount + updatedCount === 0}
        isBusy={isParsing}
        onPress={applyImport}
      />
    </Footer>
  );
}
