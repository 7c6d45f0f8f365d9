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
  onClose: () => void;
}

export function ImportFooter({
  collectionImport,
  isParsing,
  onClose,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useSession();
  const { showUndo } = useSnackbar();
  const ownedMarkers = useRecords('ownedMarkers');
  const { entries, rejectedRows } = collectionImport;
  const changeCount = useMemo(
    () => entries.filter(entry => getEntryStatus(ownedMarkers, entry) !== 'unchanged').length,
    [entries, ownedMarkers],
  );

  function applyImport(): void {
    const addedAt = services.clock.getCurrentDate().toISOString();
    const records = mergeImport(ownedMarkers, collectionImport, services.idGenerator, addedAt);
    const change = combineChanges([
      stores.customMarkers.applyChanges({ saved: records.customMarkers }),
      stores.ownedMarkers.applyChanges({ saved: records.ownedMarkers }),
    ]);
    const message = joinDetails(
      t('importExport.preview.imported', { count: changeCount }),
      rejectedRows.length > 0 &&
        t('importExport.preview.rejectedCount', { count: rejectedRows.length }),
    );
    showUndo(message, change);
    onClose();
  }

  return (
    <Footer>
      <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button
        flex={2}
        label={
          changeCount > 0
            ? t('importExport.preview.confirm', { count: changeCount })
            : t('importExport.preview.noChanges')
        }
        isDisabled={changeCount === 0}
        isBusy={isParsing}
        onPress={applyImport}
      />
    </Footer>
  );
}
