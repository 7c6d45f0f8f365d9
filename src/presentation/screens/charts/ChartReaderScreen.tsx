import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ChartPhoto, decodeChartPhoto } from '../../../data/charts/decodeChartPhoto';
import type { AlignedPage } from '../../../domain/charts/pageAlignment';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { ChartReaderIntro } from '../../components/charts/ChartReaderIntro';
import { NoChartsState } from '../../components/charts/NoChartsState';
import { PageAligner } from '../../components/charts/PageAligner';
import { PageReader } from '../../components/charts/PageReader';
import { LoadingState } from '../../components/common/LoadingState';
import { StackScreen } from '../../components/common/StackScreen';
import { NewPhotoButton } from '../../components/photos/NewPhotoButton';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useRecords } from '../../hooks/useRecords';

/** Holds the only reference to the photo, which is never stored. */
export function ChartReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const [photo, setPhoto] = useState<ChartPhoto>();
  const [confirmedPage, setConfirmedPage] = useState<AlignedPage>();
  const [selectionOverrides, setSelectionOverrides] = useState(new Map<string, boolean>());
  const changeSelection = useCallback(
    (markerId: string, isSelected: boolean) =>
      setSelectionOverrides(overrides => new Map(overrides).set(markerId, isSelected)),
    [],
  );
  const isAligning = photo !== undefined && !confirmedPage;
  const charts = [...useRecords('printedCharts').values()].sort(
    (first, second) => second.chartNumber - first.chartNumber,
  );

  function replacePhoto(nextPhoto: ChartPhoto | undefined): void {
    setPhoto(nextPhoto);
    setConfirmedPage(undefined);
    setSelectionOverrides(new Map());
  }

  async function loadPhoto(source: PhotoSource): Promise<void> {
    const nextPhoto = await pickPhoto(source, decodeChartPhoto);
    if (nextPhoto) {
      replacePhoto(nextPhoto);
    }
  }

  function renderStep(): ReactElement {
    if (charts.length === 0) {
      return <NoChartsState />;
    }
    if (isBusy) {
      return <LoadingState message={t('photos.reading')} />;
    }
    if (!photo) {
      return <ChartReaderIntro charts={charts} onPickPhoto={loadPhoto} />;
    }
    if (!confirmedPage) {
      return (
        <PageAligner
          photo={photo}
          charts={charts}
          onChangeHandles={handles => setPhoto({ ...photo, handles })}
          onConfirm={setConfirmedPage}
        />
      );
    }
    return (
      <PageReader
        pixels={photo.pixels}
        page={confirmedPage}
        selectionOverrides={selectionOverrides}
        onChangeSelection={changeSelection}
        onAdjust={() => setConfirmedPage(undefined)}
        onPickPhoto={loadPhoto}
        onSaved={() => replacePhoto(undefined)}
      />
    );
  }

  return (
    <StackScreen
      title={t('charts.reader.title')}
      actions={
        isAligning && <NewPhotoButton label={t('measuredColor.newPhoto')} onSelect={loadPhoto} />
      }
      isFullWidth={isAligning}
    >
      {renderStep()}
    </StackScreen>
  );
}
