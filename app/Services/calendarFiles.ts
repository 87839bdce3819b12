import { checkFileSize, decodeCalendar } from '@Ics/parse/fileText';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

interface PickedCalendar {
  /** Rejects, in the user's words, if the file is too large or is not UTF-8. */
  readText: () => Promise<string>;
}

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Resolves with null if the user cancels. */
export type PickCalendar = () => Promise<PickedCalendar | null>;
/** A cancelled share resolves like a finished one. */
export type ShareTextFile = (file: TextFile) => Promise<void>;
export type ClearCachedFiles = () => Promise<void>;

const { fs } = BlobUtil;
const EXPORTS_FOLDER = 'planner-exports';
const PICKED_NAME = 'planner-import.ics';

// blob-util's text mode differs by platform, so the file is read as bytes.
async function readBytes(path: string): Promise<Uint8Array> {
  const binary = atob((await fs.readFile(path, 'base64')) as string);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

async function readPicked(uri: string, size: number | null): Promise<string> {
  // Android reports the copy of an empty file as a failure.
  if (size === 0) return '';
  checkFileSize(size ?? 0);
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
    checkFileSize(Number((await fs.stat(path)).size));
    return decodeCalendar(await readBytes(path));
  } finally {
    await fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export const pickCalendar: PickCalendar = async () => {
  try {
    // Providers mislabel .ics files, so any type is offered and the content decides.
    const [{ uri, size }] = await pick();
    return { readText: () => readPicked(uri, size) };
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

export const shareTextFile: ShareTextFile = async ({ name, mimeType, text }) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  await clearCachedFiles();
  const path = `${fs.dirs.CacheDir}/${EXPORTS_FOLDER}/${name}`;
  await fs.writeFile(path, text, 'utf8');
  await shareAsync(`file://${encodeURI(path)}`, { mimeType });
};
