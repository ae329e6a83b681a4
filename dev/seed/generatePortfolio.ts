import type {SimpleFaker} from '@faker-js/faker';
import {
  PREVIEW_PHOTO_COUNT,
  isVisualGroup,
  type PortfolioItem,
  type ProviderProfile,
} from '@havali/domain';
import {MAX_VARIANT_NUMBER, createPortfolioKey} from '../sampleImages/sampleKeys';
import {getSkill, getTrade} from './skills';

const MAX_ITEM_COUNT = 12;
const DONE_FOLLOW_UPS_PER_ITEM = 4;

/** A provider with more Done follow-ups has more photos. A visual group has at least PREVIEW_PHOTO_COUNT. */
export function getPortfolioCount({doneFollowUpCount, groupIds}: ProviderProfile): number {
  const minCount = doneFollowUpCount > 0 && groupIds.some(isVisualGroup) ? PREVIEW_PHOTO_COUNT : 0;
  const count = Math.round(doneFollowUpCount / DONE_FOLLOW_UPS_PER_ITEM);
  return Math.min(Math.max(count, minCount), MAX_ITEM_COUNT);
}

/** The pictures cycle through the provider's skills. */
export function generatePortfolio(random: SimpleFaker, provider: ProviderProfile): PortfolioItem[] {
  const {categoryIds} = provider;
  const itemCount = getPortfolioCount(provider);
  const firstVariantNumber = random.number.int(MAX_VARIANT_NUMBER - MAX_ITEM_COUNT);
  return Array.from({length: itemCount}, (_, order) => {
    const skill = getSkill(categoryIds[order % categoryIds.length]);
    return {
      id: random.string.uuid(),
      providerId: provider.id,
      imageKey: createPortfolioKey(skill, firstVariantNumber + order),
      caption: `${skill.name.fa}، ${random.helpers.arrayElement(getTrade(skill).captions)}`,
      order,
    };
  });
}
