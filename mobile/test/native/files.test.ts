import { Buffer } from 'node:buffer';
import Share from 'react-native-share';
import { createFilePicker } from '../../src/platform/native/files/filePicker';
import { createFileSharing } from '../../src/platform/native/files/fileSharing';
import type { SharedFile } from '../../src/platform/services';
import { storedFiles } from './fakeFileManager';
import { setPlatform } from './platform';

// The JavaScript of react-native-fs, which encodes and decodes text, runs unchanged.
jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager = require('./fakeFileManager').fakeFileManager;
  return jest.requireActual('react-native-fs');
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return { ...jest.requireActual('@react-native-documents/picker'), pick: jest.fn() };
});

const { pick } = jest.requireMock('@react-native-documents/picker');
const CONTENT_URI = 'content://downloads/document/primary%3Atrips.csv';

function shareFile(overrides: Partial<SharedFile> = {}) {
  return createFileSharing().shareFile({
    fileName: 'trips_2026.csv',
    mimeType: 'text/csv',
    content: 'state',
    encoding: 'utf8',
    ...overrides,
  });
}

function pickFileOnAndroid(content: Buffer) {
  setPlatform('android');
  storedFiles.set(CONTENT_URI, content);
  pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'trips.csv', size: null }]);
  return createFilePicker().pickFile();
}

beforeEach(() => storedFiles.clear());

describe('sharing', () => {
  test('opens the share sheet with a file URL, and accepts a cancellation', async () => {
    await shareFile();

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///caches/shared-files/trips_2026.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test.each([
    ['utf8', 'Cañon City 🏔', 'Cañon City 🏔'],
    ['base64', 'JVBERg==', '%PDF'],
  ] as const)('writes %s content', async (encoding, content, expectedText) => {
    await shareFile({ content, encoding });

    expect([...storedFiles.values()].map(String)).toEqual([expectedText]);
  });

  test.each([
    ['José O’Brien #1 100%?.csv', 'Jose_O_Brien_1_100_.csv'],
    ['Smith/Jones.csv', 'Smith_Jones.csv'],
    ['..', 'file'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(116)}.pdf`],
  ])('makes a file name safe as a path and in a URL (%#)', async (fileName, expectedName) => {
    await shareFile({ fileName });

    expect([...storedFiles.keys()]).toEqual([`/caches/shared-files/${expectedName}`]);
  });
});

describe('picking', () => {
  test('measures a file whose provider reports no size', async () => {
    const file = await pickFileOnAndroid(Buffer.from('state'));

    expect(file).toMatchObject({ fileName: 'trips.csv', sizeBytes: 5 });
  });

  test.each(['Cañon City 🏔', ''])('reads the UTF-8 text "%s"', async text => {
    const file = await pickFileOnAndroid(Buffer.from(text));

    expect(await file?.readText()).toBe(text);
  });

  test.each([
    ['latin1', 'Cañon City'],
    ['utf16le', '\ufeffstate'],
  ] as const)('refuses to read %s text', async (encoding, text) => {
    const file = await pickFileOnAndroid(Buffer.from(text, encoding));

    await expect(file?.readText()).rejects.toThrow('Invalid');
  });

  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createFilePicker().pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    pick.mockRejectedValue(new Error('No presenter'));

    await expect(createFilePicker().pickFile()).rejects.toThrow('No presenter');
  });
});

describe('deleting', () => {
  test('removes shared and picked files, and keeps the original document', async () => {
    await shareFile();
    await pickFileOnAndroid(Buffer.from('state'));

    await createFileSharing().deleteSharedFiles();

    expect([...storedFiles.keys()]).toEqual([CONTENT_URI]);
  });

  test('removes the copy that the iOS picker made', async () => {
    setPlatform('ios');
    storedFiles.set('/inbox/my trips.csv', Buffer.from('state'));
    pick.mockResolvedValue([{ uri: 'file:///inbox/my%20trips.csv', name: 'my trips.csv' }]);
    await createFilePicker().pickFile();

    await createFileSharing().deleteSharedFiles();

    expect(storedFiles.size).toBe(0);
  });

  test('succeeds when nothing was shared', async () => {
    await expect(createFileSharing().deleteSharedFiles()).resolves.toBeUndefined();
  });
});
