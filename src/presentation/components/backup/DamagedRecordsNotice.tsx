import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../domain/common/groupBy';
import { useSession } from '../../store/contexts';
import { Box } from '../common/Box';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';

/** Reports the records that could not be read at launch, until the user acknowledges them. */
export function DamagedRecordsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { repository, flushWrites } = useSession();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  if (isAcknowledged || repository.damagedRecords.length === 0) {
    return null;
  }

  function acknowledgeDamage(): void {
    repository.quarantineDamagedRecords();
    flushWrites();
    setIsAcknowledged(true);
  }

  const contents = Array.from(
    groupBy(repository.damagedRecords, ({ type }) => type),
    ([type, records]) => `${t(`backup.contents.${type}`)} (${records.length})`,
  ).join(', ');
  return (
    <Box maxHeight="50%">
      <ScrollContent paddingBottom="s">
        <Notice
          tone="error"
          title={t('backup.damaged.title')}
          message={t('backup.damaged.message', { contents })}
          action={{ label: t('backup.damaged.acknowledge'), onPress: acknowledgeDamage }}
        />
      </ScrollContent>
    </Box>
  );
}
