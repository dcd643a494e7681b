// Our own copies of contact photos, which outlast the contact. Events hold only a file's name,
// because iOS may move the app's folder in an update.
import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'photos');

// Reading `uri` is a native call, and every row of a list needs it.
const folderUri = folder.uri.replace(/\/$/, '');

export const photos = {
  /** Copies the photo and returns its name, which depends only on its content. */
  async keep(sourceUri) {
    const bytes = await new File(sourceUri).bytes();
    folder.create({ idempotent: true });
    // Named only once whole. Nothing below waits, so two calls never share the draft.
    const draft = new File(folder, 'draft');
    draft.write(bytes);
    const { md5 } = draft.info({ md5: true });
    const name = `${md5}.jpg`;
    if (new File(folder, name).exists) draft.delete();
    else draft.rename(name);
    return name;
  },

  /** The name is escaped, so that it cannot act as a path. */
  uriOf: (name) => `${folderUri}/${encodeURIComponent(name)}`,

  async keepOnly(names) {
    if (!folder.exists) return;
    const wanted = new Set(names);
    for (const file of folder.list()) {
      if (!wanted.has(file.name)) file.delete();
    }
  },
};
