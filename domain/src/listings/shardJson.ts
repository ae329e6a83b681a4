/** The content of a shard's `rowsJson`. */
interface ShardJson {
  /** Each distinct value of DICTIONARY_COLUMNS, once. */
  dictionary: unknown[];
  rows: unknown[][];
}

/**
 * The columns of category ids, area ids and working hours. Their values repeat across rows, so a
 * cell stores a dictionary index instead, or one index per item if it is an array.
 */
const DICTIONARY_COLUMNS = new Set([4, 5, 6, 13]);

function mapDictionaryCells(row: unknown[], mapValue: (value: unknown) => unknown): unknown[] {
  return row.map((cell, column) => {
    if (!DICTIONARY_COLUMNS.has(column)) {
      return cell;
    }
    return Array.isArray(cell) ? cell.map(mapValue) : mapValue(cell);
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

export function parseShardRows<Row extends unknown[]>(rowsJson: string): Row[] {
  const {dictionary, rows} = JSON.parse(rowsJson) as ShardJson;
  return rows.map(row => mapDictionaryCells(row, index => dictionary[index as number]) as Row);
}
