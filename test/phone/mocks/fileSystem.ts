// The library's own in-memory disk, under its real File, Directory and Paths. Each test starts with it empty.
beforeEach(() => require('../../../node_modules/expo-file-system/mocks/FileSystem').__resetMockFileSystem());
