// The picker, the cache folder and the share sheet, as their sources describe them.
jest.mock('react-native-blob-util', () => {
  const files = new Map();
  const under = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  const fs = {
    files,
    dirs: { CacheDir: '/app cache' },
    exists: async (path) => files.has(path) || under(path).length > 0,
    ls: async (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    stat: async (path) => ({ size: String(files.get(path).length) }),
    readFile: jest.fn(async (path, encoding) => files.get(path).toString(encoding)),
    writeFile: jest.fn(async (path, text) => void files.set(path, Buffer.from(text))),
    unlink: async (path) => [path, ...under(path)].forEach((found) => files.delete(found)),
  };
  return { __esModule: true, default: { fs } };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
// It picks its code by whether there is a `Buffer`, which a phone lacks.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  delete globalThis.Buffer;
  const onPhone = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return onPhone;
});
