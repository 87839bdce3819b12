import { checkFileSize, decodeCalendar } from '@Ics/parse/fileText';

import type { ClearCachedFiles, PickCalendar, ShareTextFile } from './calendarFiles';

let downloadUrl: string | null = null;

async function readPicked(file: File): Promise<string> {
  checkFileSize(file.size);
  return decodeCalendar(new Uint8Array(await file.arrayBuffer()));
}

export const pickCalendar: PickCalendar = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { readText: () => readPicked(file) } : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });

export const clearCachedFiles: ClearCachedFiles = async () => {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
};

export const shareTextFile: ShareTextFile = async ({ name, mimeType, text }) => {
  await clearCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
};
