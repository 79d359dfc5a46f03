/** The photo folder in memory. Set `isFull` to refuse writes, and look in `files` to see what is stored. */
export function createTestPhotoFiles() {
  const files = new Map<string, Uint8Array>();
  const dataUri = async (fileName: string) =>
    files.has(fileName) ? `data:image/jpeg;base64,${Buffer.from(files.get(fileName)!).toString('base64')}` : null;
  const folder = {
    files,
    isFull: false,
    list: async () => [...files.keys()],
    read: async (fileName: string) => files.get(fileName) ?? null,
    uri: dataUri,
    scaledDataUri: dataUri,
    async write(fileName: string, bytes: Uint8Array) {
      if (folder.isFull) throw new Error('No space left on device');
      files.set(fileName, Uint8Array.from(bytes));
    },
    remove: async (fileName: string) => void files.delete(fileName),
  };
  return folder;
}
