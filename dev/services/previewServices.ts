import type { Services } from '../../src/domain/ports/services';
import { idGenerator } from '../../src/infrastructure/device/idGenerator';
import { createMemoryKeychain } from '../../test/fakes/memoryKeychain';
import { createMemoryZipArchive } from '../../test/fakes/memoryZipArchive';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserImageEncoder } from './browserImageEncoder';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './browserPickers';
import { browserPrinter } from './browserPrinter';
import { browserStorage } from './browserStorage';
import { createPreviewAiClient, createPreviewOnDeviceModel } from './previewAi';

/** Stands in for device features that have no counterpart in a browser. */
async function ignoreCall(): Promise<void> {}

export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();
  const documentPicker = createBrowserDocumentPicker(fileSystem);
  return {
    aiClient: createPreviewAiClient(query.get('aiFailure')),
    cameraPermission: {
      requestAccess: async () => query.get('camera') !== 'denied',
      openSettings: ignoreCall,
    },
    clipboard: navigator.clipboard,
    clock: { getCurrentDate: () => new Date() },
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
    documentPicker,
    fileSystem,
    haptics: { triggerSelection: ignoreCall, triggerImpact: ignoreCall },
    idGenerator,
    imageEncoder: createBrowserImageEncoder(fileSystem),
    imagePicker: createBrowserImagePicker(fileSystem),
    keepAwake: { setEnabled: ignoreCall },
    keychain: createMemoryKeychain(),
    networkStatus: { isOffline: async () => query.has('offline') },
    onDeviceModel: createPreviewOnDeviceModel(query.get('aiModel')),
    printer: browserPrinter,
    screenReader: { isEnabled: async () => false },
    // Shared text goes to the clipboard, and a shared file is downloaded.
    share: {
      shareText: text => navigator.clipboard.writeText(text).then(() => 'unknown'),
      shareFile: file => documentPicker.saveFile(file).then(() => 'unknown'),
    },
    splashScreen: { hideSplashScreen: ignoreCall },
    storage: browserStorage,
    systemAppearance: { setTheme: ignoreCall },
    widget: { requestUpdate: ignoreCall },
    zipArchive: createMemoryZipArchive(fileSystem),
  };
}
