import {mergeCatalogItems} from './mergeCatalogItems';
import {CATALOG_UPDATED_AT} from './models';

const SHIPPED_ITEMS = [
  {id: 'a', name: 'A'},
  {id: 'b', name: 'B'},
];

describe('mergeCatalogItems', () => {
  it.each([
    ['replaces an item at its index', 'a', CATALOG_UPDATED_AT + 1, ['Updated', 'B']],
    ['appends a new item', 'c', CATALOG_UPDATED_AT + 1, ['A', 'B', 'Updated']],
    [
      'ignores an update that the shipped catalogue supersedes',
      'a',
      CATALOG_UPDATED_AT,
      ['A', 'B'],
    ],
  ])('%s', (_title, id, updatedAt, expectedNames) => {
    const items = mergeCatalogItems(SHIPPED_ITEMS, [{id, name: 'Updated', updatedAt}]);

    expect(items.map(item => item.name)).toEqual(expectedNames);
  });
});
