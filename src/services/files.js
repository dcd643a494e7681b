// Files into and out of the app, through the system's pickers and share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '../domain/files/FileError';

/** Deletes a temporary copy at once, since a caller that refuses its size never comes back. */
async function takeCopy(name, copy) {
  try {
    const { size } = copy;
    if (size > MAX_FILE_BYTES) {
      return { name, size, readBytes: () => Promise.reject(new Error('The file is too large')) };
    }
    const bytes = await copy.bytes();
    return { name, size, readBytes: () => Promise.resolve(bytes) };
  } finally {
    copy.delete();
  }
}

async function copyToCache(file) {
  const copy = new File(Paths.cache, 'picked');
  try {
    await file.copy(copy, { overwrite: true });
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
  return copy;
}

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export const files = {
  /** `{ name, size, readBytes }`, or null when the owner cancels. */
  async pick() {
    // Any type, because other apps label JSON, CSV and calendar files in too many ways.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (result.canceled) return null;
    const [{ name, size, uri }] = result.assets;
    const file = new File(uri);
    // iOS always hands over a copy. Android hands over the owner's file, at times with no size.
    if (Platform.OS === 'ios') return takeCopy(name, file);
    if (size > 0) return { name, size, readBytes: () => file.bytes() };
    return takeCopy(name, await copyToCache(file));
  },

  /** Resolves when the sheet closes. Neither system tells whether anything was sent. */
  async share({ name, mimeType, text }) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    outbox.create();
    const file = new File(outbox, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  // iOS has "Save to Files" in its share sheet.
  canSaveToFolder: Platform.OS === 'android',

  /** False when the owner cancels. */
  async saveToFolder({ name, mimeType, text }) {
    const folder = await pickFolder();
    if (folder === null) return false;
    const file = folder.createFile(name, mimeType);
    try {
      file.write(text);
    } catch (error) {
      // A cut-off file would pass for a backup.
      file.delete();
      throw error;
    }
    return true;
  },
};
