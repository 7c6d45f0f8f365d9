import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AI_MODES } from '../../../domain/entities/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { ApiKeyRow } from './ApiKeyRow';
import { ModelCard } from './ModelCard';
import { ProviderRow } from './ProviderRow';
import { useOnDeviceModel } from './useOnDeviceModel';

/** Mounting it initializes ML Kit, so render it only while AI is enabled. */
export function AiModeControls(): ReactElement {
  const { t } = useTranslation();
  const { aiMode, aiProvider } = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, ...download } = useOnDeviceModel();

  return (
    <>
      {status !== 'unsupported' && (status !== 'checking' || aiMode === 'device') && (
        <SegmentedControl
          label={t('ai.mode')}
          values={AI_MODES}
          selectedValue={aiMode}
          getLabel={mode => t(`ai.modes.${mode}`)}
          onSelect={mode => updateSettings({ aiMode: mode })}
        />
      )}
      {aiMode === 'key' && (
        <RowGroup>
          <ProviderRow />
          <ApiKeyRow key={aiProvider} provider={aiProvider} />
        </RowGroup>
      )}
      {aiMode === 'device' && status !== 'unsupported' && (
        <ModelCard status={status} {...download} />
      )}
      {/* A backup from another phone can select this mode. Only the user switches to a hosted model. */}
      {aiMode === 'device' && status === 'unsupported' && (
        <Notice
          tone="warning"
          message={t('ai.model.unsupported')}
          action={{ label: t('ai.model.useKey'), onPress: () => updateSettings({ aiMode: 'key' }) }}
        />
      )}
    </>
  );
}
