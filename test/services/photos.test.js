// Runs on expo-file-system's own in-memory mock.
import { createHash } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { photos } from '../../src/services/photos';

const ON_ANDROID = 'content://com.android.contacts/contacts/1/photo';
const ON_IOS = `${Paths.cache.uri}Contacts/A1-thumb.png`;

const folder = new Directory(Paths.document, 'photos');
const storedNames = () => folder.list().map(({ name }) => name);

function thumbnail(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

beforeAll(() => {
  // The mock hashes a file's address, where a phone hashes its content.
  jest.spyOn(File.prototype, 'info').mockImplementation(function info({ md5 }) {
    return md5 ? { md5: createHash('md5').update(this.bytesSync()).digest('hex') } : {};
  });
});

beforeEach(() => {
  if (folder.exists) folder.delete();
});

test.each([ON_ANDROID, ON_IOS])('a copy of %s outlasts the original', async (uri) => {
  const name = await photos.keep(thumbnail(uri, 'ana'));
  new File(uri).delete();
  expect(await new File(photos.uriOf(name)).text()).toBe('ana');
});

test('an unchanged photo is stored once, wherever it comes from', async () => {
  const names = await Promise.all(
    [ON_ANDROID, ON_IOS].map((uri) => photos.keep(thumbnail(uri, 'ana'))),
  );
  expect(names[1]).toBe(names[0]);
  expect(storedNames()).toEqual([names[0]]);
});

test('a changed photo gets a new name', async () => {
  const before = await photos.keep(thumbnail(ON_ANDROID, 'old'));
  expect(await photos.keep(thumbnail(ON_ANDROID, 'new'))).not.toBe(before);
});

test('a photo that cannot be read is reported', async () => {
  await expect(photos.keep('content://com.android.contacts/contacts/9/photo')).rejects.toThrow();
});

test('keeping only some photos removes the rest', async () => {
  const kept = await photos.keep(thumbnail(ON_ANDROID, 'ana'));
  await photos.keep(thumbnail(ON_IOS, 'ben'));
  await photos.keepOnly([kept]);
  expect(storedNames()).toEqual([kept]);
});

test('tidying before any photo was kept does nothing', async () => {
  await photos.keepOnly([]);
  expect(folder.exists).toBe(false);
});

test('a name cannot lead out of the photo folder', () => {
  expect(photos.uriOf('../events.db')).toMatch(/\/photos\/\.\.%2Fevents\.db$/);
});
