import {SimpleFaker} from '@faker-js/faker';
import {createProviderFixture} from '../../test/support/fixtures';
import {generatePortfolio} from './generatePortfolio';

describe('generatePortfolio', () => {
  it.each([
    [0, 0],
    [12, 3],
    [94, 12],
  ])(
    'gives a provider with %i finished follow-ups %i pictures',
    (doneFollowUpCount, expectedItemCount) => {
      const provider = createProviderFixture({doneFollowUpCount});

      expect(generatePortfolio(new SimpleFaker({seed: 1}), provider)).toHaveLength(
        expectedItemCount,
      );
    },
  );

  it("cycles the captions through the provider's skills", () => {
    const categoryIds = ['faucet-installation', 'drain-unblocking'];
    const provider = createProviderFixture({categoryIds, doneFollowUpCount: 12});

    const items = generatePortfolio(new SimpleFaker({seed: 1}), provider);

    expect(items.map(({caption}) => caption.split('،')[0])).toEqual([
      'نصب شیرآلات',
      'لوله‌بازکنی',
      'نصب شیرآلات',
    ]);
  });
});
