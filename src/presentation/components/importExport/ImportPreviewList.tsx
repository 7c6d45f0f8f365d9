import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCompleteCustomRow } from '../../../domain/collection/customRows';
import {
  createImportPreview,
  PREVIEW_GROUPS,
  type PreviewEntry,
  type PreviewGroup,
} from '../../../domain/collection/importPreview';
import type { RejectedRow } from '../../../domain/collection/importRow';
import { useCatalog } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { CardRow } from '../common/CardRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { VirtualList } from '../common/VirtualList';
import { ImportChoices, type ImportChoicesProps } from './ImportChoices';
import { PreviewEntryRow } from './PreviewEntryRow';
import { PreviewGroupTabs } from './PreviewGroupTabs';
import { RejectedRowCard } from './RejectedRowCard';

export function ImportPreviewList(props: ImportChoicesProps): ReactElement {
  const { collectionImport, options, onChangeOptions } = props;
  const { rejectedRows, unownedRowCount } = collectionImport;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const ownedMarkers = useRecords('ownedMarkers');
  const preview = useMemo(
    () => createImportPreview(catalog, ownedMarkers, collectionImport),
    [catalog, ownedMarkers, collectionImport],
  );
  const completeCustomRows = useMemo(
    () => rejectedRows.filter(row => isCompleteCustomRow(catalog, row)),
    [catalog, rejectedRows],
  );
  const [selectedGroup, setSelectedGroup] = useState<PreviewGroup>();
  const group = selectedGroup ?? PREVIEW_GROUPS.find(name => preview[name].length > 0) ?? 'new';

  function addAsCustomMarkers(rows: readonly RejectedRow[]): void {
    const lineNumbers = [...(options.customLineNumbers ?? []), ...rows.map(row => row.lineNumber)];
    onChangeOptions({ ...options, customLineNumbers: new Set(lineNumbers) });
    setSelectedGroup(rows.length === rejectedRows.length ? 'new' : 'rejected');
  }

  const header = (
    <Box paddingTop="xs" paddingBottom="m" gap="m">
      <ImportChoices {...props} />
      {unownedRowCount > 0 && (
        <Notice message={t('importExport.preview.unownedCount', { count: unownedRowCount })} />
      )}
      <PreviewGroupTabs preview={preview} selectedGroup={group} onSelect={setSelectedGroup} />
      {group === 'rejected' && completeCustomRows.length > 1 && (
        <Button
          variant="secondary"
          isCompact
          label={t('importExport.preview.addAllAsCustom', { total: completeCustomRows.length })}
          onPress={() => addAsCustomMarkers(completeCustomRows)}
        />
      )}
    </Box>
  );

  return (
    <VirtualList<PreviewEntry | RejectedRow>
      data={preview[group]}
      getItemType={item => ('cause' in item ? 'rejected' : 'entry')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text variant="bodyMuted" textAlign="center" padding="xl">
          {t(`importExport.preview.emptyGroups.${group}`)}
        </Text>
      }
      renderItem={({ item, index }) =>
        'cause' in item ? (
          <RejectedRowCard row={item} onAddAsCustom={() => addAsCustomMarkers([item])} />
        ) : (
          <CardRow isFirst={index === 0} isLast={index === preview[group].length - 1}>
            <PreviewEntryRow {...item} />
          </CardRow>
        )
      }
    />
  );
}
