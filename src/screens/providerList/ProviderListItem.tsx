import type {Category} from '@havali/domain';
import type {ReactElement} from 'react';
import {ProviderCard} from '../../components/directory/ProviderCard';
import {Column} from '../../components/layout/Layout';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import type {ListItem} from './listItems';

interface ProviderListItemProps {
  item: ListItem;
  /** The listed skill, or `group`. */
  category: Category;
  group: Category;
}

export function ProviderListItem({item, category, group}: ProviderListItemProps): ReactElement {
  const {t, language} = useLocale();
  switch (item.type) {
    case 'card':
      return <ProviderCard {...item.listing} category={item.hasListedSkill ? category : group} />;
    case 'availabilityHeading':
      return (
        <Text role="heading" variant="heading">
          {t(`providerList.availabilityHeadings.${item.key}`)}
        </Text>
      );
    case 'alternativesHeading': {
      const {name} = item.key === 'filteredOut' ? category : group;
      return (
        <Column>
          <SectionHeader title={t('providerList.alternatives.title', {category: name[language]})} />
          <Text variant="label" color="textSecondary">
            {t(`providerList.alternatives.${item.key}`)}
          </Text>
        </Column>
      );
    }
  }
}
