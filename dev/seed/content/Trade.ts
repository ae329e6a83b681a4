/** How the providers of one category group are generated. Each text fits every skill in the group. */
export interface Trade {
  /** The group's relative share of providers. */
  weight: number;
  femaleProbability: number;
  /** Counts the primary skill and its neighbours in the catalogue; 1 where those are unrelated. */
  maxSkillCount: number;
  /** A skill from another group that some of these providers also offer. */
  relatedSkillId?: string;
  businessPrefix: string;
  licenseTitle: string;
  descriptions: string[];
  positiveReviews: string[];
  /** Phrases that follow the skill's name in a portfolio caption. */
  captions: string[];
}
