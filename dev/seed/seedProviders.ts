import {SimpleFaker} from '@faker-js/faker';
import {PREVIEW_PHOTO_COUNT, type ProviderProfile} from '@havali/domain';
import type {Context} from '../../functions/src/core/context';
import {rebuildShards} from '../../functions/src/listings/rebuildShards';
import {generatePortfolio, getPortfolioCount} from './generatePortfolio';
import {generateReviews} from './generateReviews';
import {createIdentityDocument, createLicenses} from './providerDocuments';
import {createOwner, writeUsers} from './users';
import {writeDocuments} from './writeDocuments';

const DETAIL_SEED = 2;

/** Writes `providers` with their owners, documents, portfolios, reviews and listing index rows. */
export async function seedProviders(context: Context, providers: ProviderProfile[]): Promise<void> {
  const {collections} = context;
  const now = context.clock.now();
  const random = new SimpleFaker({seed: DETAIL_SEED});
  const portfolios = providers.map(provider => generatePortfolio(random, provider));
  const reviews = providers.flatMap(provider => generateReviews(random, provider, now));
  const profiles = providers.map((provider, index) => ({
    ...provider,
    previewImageKeys: portfolios[index].slice(0, PREVIEW_PHOTO_COUNT).map(({imageKey}) => imageKey),
    portfolioCount: getPortfolioCount(provider),
  }));
  await Promise.all([
    writeDocuments(collections.providers, profiles).then(() => rebuildShards(context)),
    writeUsers(context, providers.map(createOwner)),
    writeDocuments(collections.identityDocuments, providers.map(createIdentityDocument)),
    writeDocuments(collections.licenses, providers.flatMap(createLicenses)),
    writeDocuments(collections.portfolio, portfolios.flat()),
    writeDocuments(collections.reviews, reviews),
  ]);
}
