import { Directory, File, Paths } from 'expo-file-system';
import { photoFiles } from '@/lib/platform/photoFiles';

const picture = Uint8Array.from(Buffer.from('2000x1000'));

afterEach(() => jest.restoreAllMocks());

test('a photo file is written, read, scaled for the book and removed, leaving nothing in the cache', async () => {
  await photoFiles.write('a.jpg', picture);
  expect(await photoFiles.list()).toEqual(['a.jpg']);
  expect([...(await photoFiles.read('a.jpg'))]).toEqual([...picture]);
  expect(await photoFiles.scaledDataUri('a.jpg', 500)).toBe(`data:image/jpeg;base64,${btoa('500x250')}`);
  expect(Paths.cache.list()).toEqual([]);
  await photoFiles.remove('a.jpg');
  await photoFiles.remove('a.jpg');
  expect([await photoFiles.read('a.jpg'), await photoFiles.uri('a.jpg')]).toEqual([null, null]);
});

test('every photo still opens after the document directory moves', async () => {
  await photoFiles.write('a.jpg', picture);
  const moved = new Directory(Paths.cache, 'updated');
  moved.create();
  new Directory(Paths.document, 'photos').moveSync(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  const uri = await photoFiles.uri('a.jpg');
  expect(uri).toContain('/updated/');
  expect(await new File(uri).text()).toBe('2000x1000');
});

test('a write that fills the disk leaves no part of the file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(photoFiles.write('a.jpg', picture)).rejects.toThrow('No space');
  expect([await photoFiles.list(), Paths.cache.list()]).toEqual([[], []]);
});
