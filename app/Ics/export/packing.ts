import { seriesIdOf } from '../../Planner/plan';
import type { Contents } from '../ownProperties';
import { byteLength } from '../parse/fileText';
import type { Work } from '../turns';
import type { WrittenSeries } from './writeEvent';

/** What goes into one file. */
export interface Packed extends Pick<Contents, 'pieces'> {
  texts: string[];
  ids: Set<string>;
  seriesIds: Set<string>;
}

/** Shares the events out between files of at most `room` bytes. `overheadOf` is a series' cost in each. */
export function* pack(
  written: WrittenSeries[],
  room: number,
  overheadOf: (seriesId: string) => number,
): Work<Packed[]> {
  const sizeOf = (text: string): number => (room === Infinity ? 0 : byteLength(text));
  const emptyFile = (): Packed => ({ texts: [], ids: new Set(), seriesIds: new Set(), pieces: [] });
  let file = emptyFile();
  let used = 0;
  const files = [file];
  const nextFile = (): void => {
    files.push((file = emptyFile()));
    used = 0;
  };

  for (const { event, master, instances } of written) {
    const seriesId = seriesIdOf(event);
    const sizes: number[] = [];
    for (const { text } of instances) {
      sizes.push(sizeOf(text));
      yield;
    }
    const masterSize = sizeOf(master);
    const openingSize = (): number =>
      masterSize + (file.seriesIds.has(seriesId) ? 0 : overheadOf(seriesId));
    const open = (): void => {
      used += openingSize();
      file.texts.push(master);
      file.ids.add(event.id);
      file.seriesIds.add(seriesId);
    };
    // A series is cut only if it is too large for a file of its own.
    if (used > 0 && used + sizes.reduce((sum, size) => sum + size, openingSize()) > room)
      nextFile();
    open();

    let piece: Packed['pieces'][number] = { id: event.id };
    for (const [nth, { ruleDay, text }] of instances.entries()) {
      if (used + (sizes[nth] ?? 0) > room) {
        file.pieces.push({ ...piece, before: ruleDay });
        piece = { id: event.id, from: ruleDay };
        nextFile();
        open();
      }
      file.texts.push(text);
      used += sizes[nth] ?? 0;
    }
    if (piece.from !== undefined) file.pieces.push(piece);
    yield;
  }
  return files;
}
