import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../store/contexts';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { RestoreRow } from './RestoreRow';
import { TextBackupRow } from './TextBackupRow';
import { ZipBackupRow } from './ZipBackupRow';

const MAX_BACKUP_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  const isOverdue =
    !lastBackupAt ||
    clock.getCurrentDate().getTime() - Date.parse(lastBackupAt) >= MAX_BACKUP_AGE_MS;
  return (
    <Section title={t('backup.title')}>
      {isOverdue && (
        <Notice
          tone="warning"
          message={t(lastBackupAt ? 'backup.reminders.outdated' : 'backup.reminders.missing')}
        />
      )}
      <RowGroup>
        <ZipBackupRow />
        <TextBackupRow />
        <RestoreRow />
      </RowGroup>
    </Section>
  );
}
