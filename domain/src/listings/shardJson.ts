import {COLUMNS, type ListingRow} from './listingRow';

/** The content of a shard's `rowsJson`. */
interface ShardJson {
  /** Each distinct value of LIST_COLUMNS and VALUE_COLUMNS, once. */
  dictionary: unknown[];
  rows: unknown[][];
}

// These values repeat across rows, so a cell stores their dictionary indexes instead.
/** One index per item. */
const LIST_COLUMNS = new Set<number>([COLUMNS.categoryIds, COLUMNS.districts]);
/** One index per cell. */
const VALUE_COLUMNS = new Set<number>([COLUMNS.baseDistrictId, COLUMNS.workingHours]);

function mapDictionaryCells(row: unknown[], mapValue: (value: unknown) => unknown): unknown[] {
  return row.map((cell, column) => {
    if (LIST_COLUMNS.has(column)) {
      return (cell as unknown[]).map(mapValue);
    }
    return VALUE_COLUMNS.has(column) ? mapValue(cell) : cell;
  });
}

export function stringifyShardRows(rows: unknown[][]): string {
  const dictionary: unknown[] = [];
  const indexesByValueJson = new Map<string, number>();

  function internValue(value: unknown): number {
    const valueJson = JSON.stringify(value);
    const index = indexesByValueJson.get(valueJson) ?? dictionary.length;
    indexesByValueJson.set(valueJson, index);
    dictionary[index] = value;
    return index;
  }

  const indexedRows = rows.map(row => mapDictionaryCells(row, internValue));
  return JSON.stringify({dictionary, rows: indexedRows} satisfies ShardJson);
}

export function parseShardRows(rowsJson: string): ListingRow[] {
  const {dictionary, rows} = JSON.parse(rowsJson) as ShardJson;
  return rows.map(
    row => mapDictionaryCells(row, index => dictionary[index as number]) as ListingRow,
  );
}
