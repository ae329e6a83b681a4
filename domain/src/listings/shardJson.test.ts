import fc from 'fast-check';
import {parseShardRows, stringifyShardRows} from './shardJson';

describe('stringifyShardRows', () => {
  it('stores a repeated category id once', () => {
    const rowsJson = stringifyShardRows([
      ['p1', 'Ali', 'profile/a', '0912', ['tiling', 'plastering']],
      ['p2', 'Reza', 'profile/b', '0935', ['plastering']],
    ]);

    expect(JSON.parse(rowsJson)).toEqual({
      dictionary: ['tiling', 'plastering'],
      rows: [
        ['p1', 'Ali', 'profile/a', '0912', [0, 1]],
        ['p2', 'Reza', 'profile/b', '0935', [1]],
      ],
    });
  });
});

describe('parseShardRows', () => {
  it('restores any stringified rows', () => {
    const value = fc.constantFrom(null, 0, 1, '1', 'null', '', 'ونک', [], [0, 600]);
    const list = fc.array(value);
    const cell = fc.oneof(value, list);
    const row = fc.tuple(cell, cell, cell, cell, list, cell, list, ...Array(9).fill(cell));

    fc.assert(
      fc.property(fc.array(row), rows => {
        expect(parseShardRows(stringifyShardRows(rows))).toEqual(rows);
      }),
      {seed: 1},
    );
  });
});
