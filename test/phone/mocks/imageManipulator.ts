// A picture here is a file that holds its own size as text, such as "4032x3024". Any other file fails to load.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  let count = 0;

  function manipulate(uri: string) {
    let resized: { width: number; height: number } | undefined;
    const context = {
      release: () => {},
      resize(size: typeof resized) {
        resized = size;
        return context;
      },
      async renderAsync() {
        const size = /^(\d+)x(\d+)$/.exec(await new File(uri).text());
        if (!size) throw new Error(`Could not load the image: ${uri}`);
        const { width, height } = resized ?? { width: Number(size[1]), height: Number(size[2]) };
        async function saveAsync() {
          const file = new File(Paths.cache, `manipulated${++count}.jpg`);
          file.write(`${width}x${height}`);
          return { uri: file.uri, width, height };
        }
        return { width, height, saveAsync, release: () => {} };
      },
    };
    return context;
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' } };
});
