import { useCallback, useEffect, useState } from 'react';
import { getAiFailure } from '../../../domain/ai/aiError';
import type { ModelStatus } from '../../../domain/ports/ai';
import { useServices } from '../../store/contexts';

interface ModelState {
  status: ModelStatus | 'checking';
  /** 0–1 during a download whose size is known. */
  downloadedShare?: number;
  downloadFailure?: 'noDiskSpace' | 'interrupted';
}

export interface OnDeviceModelState extends ModelState {
  downloadModel(): void;
}

export function useOnDeviceModel(): OnDeviceModelState {
  const { onDeviceModel } = useServices();
  const [state, setState] = useState<ModelState>({ status: 'checking' });

  const downloadModel = useCallback(async () => {
    setState({ status: 'downloading' });
    try {
      await onDeviceModel.downloadModel(downloadedShare =>
        setState({ status: 'downloading', downloadedShare }),
      );
      setState({ status: await onDeviceModel.getStatus() });
    } catch (error) {
      const downloadFailure = getAiFailure(error) === 'noDiskSpace' ? 'noDiskSpace' : 'interrupted';
      setState({ status: 'downloadable', downloadFailure });
    }
  }, [onDeviceModel]);

  useEffect(() => {
    // The system continues a download after this screen closes, so a running one is joined.
    onDeviceModel
      .getStatus()
      .then(status => (status === 'downloading' ? downloadModel() : setState({ status })));
  }, [onDeviceModel, downloadModel]);

  return { ...state, downloadModel };
}
