import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestorePlan } from '../../../data/backup/restoreBackup';
import {
  collectPhotoNames,
  RECORD_TYPES,
  type RecordType,
  type UserData,
} from '../../../data/storage/recordTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../store/contexts';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface RestoreSheetProps {
  plan: RestorePlan;
  onConfirm: () => void;
  onClose: () => void;
}

type ContentType = RecordType | 'photos';

const COUNTED_TYPES: ContentType[] = [
  ...RECORD_TYPES.filter(type => type !== 'settings'),
  'photos',
];
const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 's',
  paddingHorizontal: 'm',
  paddingVertical: 's',
} as const;
const COUNT_LAYOUT = { width: '22%', textAlign: 'right' } as const;

function countItems(userData: UserData, type: ContentType): number {
  return type === 'photos' ? collectPhotoNames(userData).size : userData[type].length;
}

/** Compares the data on this device with the backup's, and asks for confirmation. */
export function RestoreSheet({ plan, onConfirm, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const currentData = useSession().getUserData();
  const rows = COUNTED_TYPES.map(type => ({
    label: t(`backup.contents.${type}`),
    currentCount: countItems(currentData, type),
    restoredCount: countItems(plan.userData, type),
  })).filter(row => row.currentCount + row.restoredCount > 0);

  return (
    <Sheet
      title={t('backup.confirm.title', { date: formatDate(new Date(plan.createdAt)) })}
      onClose={onClose}
    >
      <ScrollContent paddingBottom="none" gap="m">
        <Text variant="bodyMuted">{t('backup.confirm.message')}</Text>
        {plan.lostPhotoCount > 0 && (
          <Notice
            tone="warning"
            message={t('backup.confirm.lostPhotos', { count: plan.lostPhotoCount })}
          />
        )}
        <RowGroup>
          <Box aria-hidden {...ROW_LAYOUT} justifyContent="flex-end">
            <Text variant="caption" {...COUNT_LAYOUT}>
              {t('backup.confirm.before')}
            </Text>
            <Text variant="caption" {...COUNT_LAYOUT}>
              {t('backup.confirm.after')}
            </Text>
          </Box>
          {rows.map(row => (
            <Box
              key={row.label}
              accessible
              aria-label={t('backup.confirm.row', row)}
              {...ROW_LAYOUT}
            >
              <Text flex={1}>{row.label}</Text>
              <Text variant="bodyMuted" {...COUNT_LAYOUT}>
                {formatNumber(row.currentCount)}
              </Text>
              <Text variant="bodyStrong" {...COUNT_LAYOUT}>
                {formatNumber(row.restoredCount)}
              </Text>
            </Box>
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          flex={2}
          variant="destructive"
          label={t('backup.confirm.replace')}
          onPress={onConfirm}
        />
      </Footer>
    </Sheet>
  );
}
