// Runs on expo-file-system's own in-memory mock, with doubles for the system's pickers and sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../src/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backup = { name: 'backup.json', mimeType: 'application/json', text: '{"title":"Zoë"}' };
const DOCUMENT = 'content://downloads/document/7';
const INBOX_COPY = 'file:///tmp/Inbox/backup.json';

function ownerPicks(uri, size) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array([1, 2, 3]));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: backup.name, size, uri }],
  });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
  test('cancelling gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });

  test('on Android the size is known with nothing read or copied', async () => {
    ownerPicks(DOCUMENT, 3);
    const read = jest.spyOn(File.prototype, 'bytes');
    expect(await files.pick()).toMatchObject({ name: 'backup.json', size: 3 });
    expect(read).not.toHaveBeenCalled();
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test.each([3, null])(
    'on Android a file of stated size %s is read and left as it was',
    async (size) => {
      const original = ownerPicks(DOCUMENT, size);
      const picked = await files.pick();
      expect(picked.size).toBe(3);
      expect([...(await picked.readBytes())]).toEqual([1, 2, 3]);
      expect(original.exists).toBe(true);
      expect(Paths.cache.list().filter((entry) => entry instanceof File)).toEqual([]);
    },
  );

  test("on iOS the system's copy is deleted, and its bytes can still be read", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const copy = ownerPicks(INBOX_COPY, 3);
    const picked = await files.pick();
    expect(copy.exists).toBe(false);
    expect([...(await picked.readBytes())]).toEqual([1, 2, 3]);
  });

  test('on iOS a copy past the size limit is deleted unread', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const copy = ownerPicks(INBOX_COPY, 1e9);
    jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get').mockReturnValue(1e9);
    const read = jest.spyOn(File.prototype, 'bytes');
    expect(await files.pick()).toMatchObject({ size: 1e9 });
    expect(read).not.toHaveBeenCalled();
    expect(copy.exists).toBe(false);
  });
});

describe('sharing', () => {
  const lastShared = () => new File(shareAsync.mock.lastCall[0]);

  test('the receiving app can still read the file after the sheet closes', async () => {
    await files.share(backup);
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
      mimeType: backup.mimeType,
    });
    expect(await lastShared().text()).toBe(backup.text);
  });

  test('the next share removes the file before it', async () => {
    await files.share(backup);
    const first = lastShared();
    await files.share({ ...backup, name: 'later.json' });
    expect(first.exists).toBe(false);
  });
});

describe('saving to a folder', () => {
  const folder = new Directory('content://storage/tree/backups');
  const picker = () => jest.spyOn(Directory, 'pickDirectoryAsync');

  beforeEach(() => {
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    picker().mockResolvedValue(folder);
  });

  test('the file is written in the chosen folder', async () => {
    expect(await files.saveToFolder(backup)).toBe(true);
    expect(await new File(folder, backup.name).text()).toBe(backup.text);
  });

  test('cancelling gives false', async () => {
    picker().mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));
    expect(await files.saveToFolder(backup)).toBe(false);
  });

  test('a picker that fails is not taken for a cancel', async () => {
    picker().mockRejectedValue(new Error('No activity'));
    await expect(files.saveToFolder(backup)).rejects.toThrow('No activity');
  });

  test('a failed write is reported and leaves no file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });
    await expect(files.saveToFolder(backup)).rejects.toThrow('Disk full');
    expect(folder.list()).toEqual([]);
  });
});
