import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ExportFormat,
  formatCollection,
  listExportedMarkers,
} from '../../../data/formats/collectionExport';
import { writeCollectionFile } from '../../../data/formats/collectionFiles';
import { useCopyText } from '../../hooks/useCopyText';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface ExportActionsProps {
  format: ExportFormat;
}

/** Longer text is read back, because Android drops a large clip without an error. */
const MAX_UNVERIFIED_COPY_LENGTH = 100_000;

export function ExportActions({ format }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { services, stores, getCollection } = useSession();
  const { showMessage } = useSnackbar();
  const copyText = useCopyText();
  const [isExporting, setIsExporting] = useState(false);

  async function saveExport(text: string): Promise<void> {
    const file = await writeCollectionFile(services, format, text);
    if ((await services.documentPicker.saveFile(file)) === 'saved') {
      showMessage(t('importExport.export.saved'));
    }
  }

  async function shareExport(text: string): Promise<void> {
    if (format === 'text') {
      await services.share.shareText(text);
    } else {
      await services.share.shareFile(await writeCollectionFile(services, format, text));
    }
  }

  async function copyExport(text: string): Promise<void> {
    await copyText(text);
    if (
      text.length > MAX_UNVERIFIED_COPY_LENGTH &&
      (await services.clipboard.readText()) !== text
    ) {
      showMessage(t('importExport.export.tooLargeToCopy'));
    }
  }

  async function runExport(deliverText: (text: string) => Promise<void>): Promise<void> {
    setIsExporting(true);
    const markers = listExportedMarkers(getCollection());
    const text = formatCollection(format, markers, stores.ownedMarkers.getState());
    await deliverText(text).catch(() => showMessage(t('importExport.export.failed')));
    setIsExporting(false);
  }

  const actions = [
    { icon: Download, title: t('importExport.export.saveFile'), deliverText: saveExport },
    { icon: Share, title: t('common.share'), deliverText: shareExport },
    { icon: Copy, title: t('common.copy'), deliverText: copyExport },
  ];
  return (
    <RowGroup>
      {actions.map(({ icon, title, deliverText }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          trailing={null}
          isDisabled={isExporting}
          onPress={() => runExport(deliverText)}
        />
      ))}
    </RowGroup>
  );
}
