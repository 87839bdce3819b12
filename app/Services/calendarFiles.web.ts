import type { ClearCachedFiles, PickCalendar, ShareTextFile } from './calendarFiles';

const downloadUrls: string[] = [];

const readPicked = async (file: File, mostBytes: number): Promise<Uint8Array | null> =>
  file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());

export const pickCalendar: PickCalendar = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { readBytes: (mostBytes) => readPicked(file, mostBytes) } : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });

export const clearCachedFiles: ClearCachedFiles = async () => {
  for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
};

export const shareTextFile: ShareTextFile = async (...files) => {
  await clearCachedFiles();
  for (const { name, mimeType, text } of files) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    downloadUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }
};
