import {stripVTControlCharacters} from 'node:util';
import {formatTime, getTehranDayKey, type EpochMs} from '@havali/domain';

// Control characters, line separators and direction overrides. The Persian half-space is kept.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;
const COLUMN_SEPARATOR = '  ';

/** Returns one line that cannot move the cursor, recolour the terminal or imitate another row. */
export function sanitizeText(text: string): string {
  return stripVTControlCharacters(text).replace(UNSAFE_CHARACTER_PATTERN, ' ').trim();
}

/** The keys of the first row are the column headings. */
export function formatTable(rows: Record<string, string | null>[]): string {
  if (rows.length === 0) {
    return 'No results.';
  }
  const headings = Object.keys(rows[0]);
  const lines = [
    headings,
    ...rows.map(row => headings.map(heading => sanitizeText(row[heading] ?? '') || '-')),
  ];
  const widths = headings.map((_, index) => Math.max(...lines.map(cells => cells[index].length)));
  return lines
    .map(cells => cells.map((cell, index) => cell.padEnd(widths[index])))
    .map(cells => cells.join(COLUMN_SEPARATOR).trimEnd())
    .join('\n');
}

/** Formats in Tehran time. */
export function formatTimestamp(instant: EpochMs): string {
  return `${getTehranDayKey(instant)} ${formatTime(instant, 'en')}`;
}

export function formatError({message}: Error): string {
  return `error: ${sanitizeText(message)}`;
}
