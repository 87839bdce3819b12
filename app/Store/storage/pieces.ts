import type { Splice } from '@Planner/records/splices';

/** The most characters in a piece, unless it holds a single record. */
const PIECE_LENGTH = 16_000;

/** A run of a collection's records that is stored under one key. */
export interface Piece {
  /** Null until it is first stored. */
  id: string | null;
  count: number;
  /** Its stored text is not its records. */
  isStale: boolean;
  isOversized: boolean;
}

/** A piece that is stored as `text`. */
export const pieceOf = (id: string, count: number, text: string): Piece => ({
  id,
  count,
  isStale: false,
  isOversized: count > 1 && text.length > PIECE_LENGTH,
});

export const unstoredPiece = (count: number): Piece => ({
  id: null,
  count,
  isStale: count > 0,
  isOversized: false,
});

/** The same pieces after a change. A changed record stays in its piece, which becomes stale. */
export function afterSplices(pieces: readonly Piece[], splices: Splice<object>[]): Piece[] {
  let next = 0;
  let end = 0;
  return (pieces.length > 0 ? pieces : [unstoredPiece(0)]).map((piece, index, { length }) => {
    const start = end;
    end += piece.count;
    const isLast = index === length - 1;
    let changed = piece;
    for (let splice; (splice = splices[next]) && (splice.at < end || isLast); next++) {
      const { at, removed, added } = splice;
      const reachesOn = at + removed.length > end;
      const earlier = Math.max(start - at, 0);
      const lost = Math.min(removed.length, end - at) - earlier;
      const left = Math.max(added.length - earlier, 0);
      const gained = reachesOn ? Math.min(left, lost) : left;
      changed = { ...piece, count: changed.count - lost + gained, isStale: true };
      if (reachesOn) break;
    }
    return changed;
  });
}

/** The records as the JSON of pieces, each as full as it may be. */
export function cutIntoPieces(records: readonly object[]): { count: number; text: string }[] {
  const groups: string[][] = [];
  let length = Infinity;
  for (const record of records) {
    const text = JSON.stringify(record);
    if (length + text.length + 1 > PIECE_LENGTH) {
      groups.push([]);
      length = 1;
    }
    groups.at(-1)?.push(text);
    length += text.length + 1;
  }
  return groups.map((texts) => ({ count: texts.length, text: `[${texts.join(',')}]` }));
}
