import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement } from '../../../domain/charts/measurement';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../common/Notice';
import type { Lighting } from '../photos/useColorSampling';

interface MeasuringNoticeProps {
  lighting: Lighting;
  measurement: Measurement | undefined;
}

/** Says what to tap next, or how the sampled ink compares with the catalog. */
export function MeasuringNotice({ lighting, measurement }: MeasuringNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();

  if (lighting.status === 'choosingPaper') {
    const { problem } = lighting;
    return (
      <Notice
        tone={problem ? 'warning' : 'info'}
        title={t('measuredColor.paper.title')}
        message={t(problem ? `photos.lighting.${problem}` : 'measuredColor.paper.message')}
      />
    );
  }
  if (!measurement) {
    return <Notice title={t('measuredColor.ink.title')} message={t('measuredColor.ink.message')} />;
  }
  if (measurement.status === 'plausible') {
    return (
      <Notice
        title={t('measuredColor.difference', { deltaE: formatDeltaE(measurement.deltaE) })}
        message={t('measuredColor.saveHint')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t(`measuredColor.${measurement.status}.title`)}
      message={t(`measuredColor.${measurement.status}.message`)}
    />
  );
}
