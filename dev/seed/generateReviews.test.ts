import {SimpleFaker} from '@faker-js/faker';
import {reviewFormSchema} from '@havali/domain';
import {createProviderFixture} from '../../test/support/fixtures';
import {generateProviders} from './generateProviders';
import {generateReviews} from './generateReviews';

const NOW = Date.parse('2027-01-09T08:30Z');

describe('generateReviews', () => {
  it('generates exactly the ratings in ratingCounts', () => {
    const provider = createProviderFixture({ratingCounts: [1, 0, 2, 1, 3]});

    const reviews = generateReviews(new SimpleFaker({seed: 1}), provider, NOW);

    expect(reviews.map(({rating}) => rating)).toEqual([1, 3, 3, 4, 5, 5, 5]);
  });

  it('dates each review between the registration and now', () => {
    const provider = createProviderFixture({ratingCounts: [0, 0, 0, 0, 50], createdAt: 1000});

    const reviews = generateReviews(new SimpleFaker({seed: 1}), provider, 2000);

    expect(reviews.filter(({createdAt}) => createdAt < 1000 || createdAt > 2000)).toEqual([]);
  });

  it('includes a reply that predates an edit', () => {
    const provider = createProviderFixture({ratingCounts: [100, 0, 0, 0, 0]});

    const reviews = generateReviews(new SimpleFaker({seed: 1}), provider, NOW);

    expect(reviews).toContainEqual(
      expect.objectContaining({isEdited: true, reply: expect.any(String), isReplyOutdated: true}),
    );
  });

  it('generates only reviews that the review form accepts', () => {
    const random = new SimpleFaker({seed: 1});
    const providers = generateProviders({seed: 1, count: 400});

    const reviews = providers.flatMap(provider => generateReviews(random, provider, NOW));

    expect(reviews.filter(review => !reviewFormSchema.safeParse(review).success)).toEqual([]);
  });
});
