// Like the library, it writes a file with a name of its own into the cache and gives its address.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, '5F0C1A52-7E0B-4C5E-9A51-3D2B6F1E8C47.pdf');
    file.create({ overwrite: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
}));
