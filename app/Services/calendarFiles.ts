import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

interface PickedCalendar {
  /** Null, with nothing read, if the file is larger. */
  readBytes: (mostBytes: number) => Promise<Uint8Array | null>;
}

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Resolves with null if the user cancels. */
export type PickCalendar = () => Promise<PickedCalendar | null>;
/** One after another. A cancelled share resolves like a finished one. */
export type ShareTextFile = (...files: TextFile[]) => Promise<void>;
export type ClearCachedFiles = () => Promise<void>;

const { fs } = BlobUtil;
const EXPORTS_FOLDER = 'planner-exports';
const PICKED_NAME = 'planner-import.ics';
const BYTES_BETWEEN_PAUSES = 250_000;

// blob-util's text mode differs by platform, so the file is read as bytes.
async function readBytes(path: string): Promise<Uint8Array> {
  const binary = atob((await fs.readFile(path, 'base64')) as string);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) {
    bytes[at] = binary.charCodeAt(at);
    if ((at + 1) % BYTES_BETWEEN_PAUSES === 0) await new Promise((resume) => setTimeout(resume));
  }
  return bytes;
}

async function readPicked(
  uri: string,
  size: number | null,
  mostBytes: number,
): Promise<Uint8Array | null> {
  // Android reports the copy of an empty file as a failure.
  if (size === 0) return new Uint8Array();
  if ((size ?? 0) > mostBytes) return null;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error("Couldn't open this file. Save it to the device and try again.");
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    // A provider need not know the size, and Android gives it as a string.
    return Number((await fs.stat(path)).size) > mostBytes ? null : await readBytes(path);
  } finally {
    await fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export const pickCalendar: PickCalendar = async () => {
  try {
    // Providers mislabel .ics files, so any type is offered and the content decides.
    const [{ uri, size }] = await pick();
    return { readBytes: (mostBytes) => readPicked(uri, size, mostBytes) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
};

/** Removes earlier exports, and any picked file whose reading was cut off. */
export const clearCachedFiles: ClearCachedFiles = async () => {
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    const folder = `${fs.dirs.CacheDir}/${name}`;
    if (name === EXPORTS_FOLDER || (await fs.exists(`${folder}/${PICKED_NAME}`))) {
      await fs.unlink(folder);
    }
  }
};

export const shareTextFile: ShareTextFile = async (...files) => {
  // The receiving app may read a file after the sheet closes, so it stays until the next export.
  await clearCachedFiles();
  for (const { name, mimeType, text } of files) {
    const path = `${fs.dirs.CacheDir}/${EXPORTS_FOLDER}/${name}`;
    await fs.writeFile(path, text, 'utf8');
    await shareAsync(`file://${encodeURI(path)}`, { mimeType });
  }
};
