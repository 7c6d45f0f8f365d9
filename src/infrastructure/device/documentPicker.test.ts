import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const exportedFile = { path: '/cache/my backup.zip', mimeType: 'application/zip' };

test('returns the decoded path of the local copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://file', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///my%20cache/import' }]);

  expect(await documentPicker.pickFile(100)).toEqual({
    status: 'picked',
    path: '/my cache/import',
  });
});

test.each([
  [0, 'empty'],
  [101, 'tooLarge'],
])('reports a file of %d bytes as %s', async (size, status) => {
  pick.mockResolvedValue([{ uri: 'content://file', size }]);

  expect(await documentPicker.pickFile(100)).toEqual({ status });
});

test('reports a cancelled pick', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile(100)).toEqual({ status: 'cancelled' });
});

test('rejects when the local copy fails', async () => {
  pick.mockResolvedValue([{ uri: 'content://file', size: 1 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documentPicker.pickFile(100)).rejects.toThrow('ENOSPC');
});

test('saves a copy from an encoded URI', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  await documentPicker.saveFile(exportedFile);

  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///cache/my%20backup.zip'],
    fileName: 'my backup.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('rejects a save that resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);

  await expect(documentPicker.saveFile(exportedFile)).rejects.toThrow('ENOSPC');
});
