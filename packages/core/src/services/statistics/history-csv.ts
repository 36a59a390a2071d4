import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { Storage } from '../../database/storage';
import type { HistoryCursor, HistoryEntry, HistoryPage } from '../../types/statistics';

const CHUNK_SESSIONS = 1000;
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
// The library's own test for a formula misses cells that hold a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const COLUMNS: Record<string, (entry: HistoryEntry) => string | number | boolean> = {
  title: ({ track }) => track.title,
  artist: ({ track }) => track.artistName,
  album: ({ track }) => track.albumTitle,
  started_at: ({ session }) => formatISO(session.startedAt),
  ended_at: ({ session }) => formatISO(session.endedAt),
  seconds_heard: ({ session }) => session.heardSec,
  fraction: ({ session }) => session.fraction,
  counted: ({ session }) => session.counted,
  source: ({ session }) => session.source,
};

export interface CsvChunk {
  text: string;
  /** From 0 to 1. */
  progress: number;
}

/** Hands every session to `write`, newest first, a chunk at a time. */
export async function writeHistoryCsv(
  storage: Storage,
  write: (chunk: CsvChunk) => Promise<void> | void,
): Promise<void> {
  const total = await storage.read(({ sessions }) => sessions.count());
  await write({ text: BYTE_ORDER_MARK + linesOf([Object.keys(COLUMNS)]), progress: 0 });

  const cells = Object.values(COLUMNS);
  let written = 0;
  let cursor: HistoryCursor | null = null;
  do {
    const page: HistoryPage = await storage.read(({ sessions }) =>
      sessions.page(cursor, CHUNK_SESSIONS),
    );
    if (page.entries.length === 0) return;
    written += page.entries.length;
    const text = linesOf(page.entries.map((entry) => cells.map((cell) => cell(entry))));
    await write({ text, progress: Math.min(1, written / total) });
    cursor = page.next;
  } while (cursor !== null);
}

function linesOf(rows: unknown[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}
