import type {ReactElement} from 'react';
import {ListCard} from '../../components/layout/Card';
import {CategoryIcon} from '../../components/directory/CategoryIcon';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {Header} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/layout/ListRow';
import {ScrollScreen} from '../../components/layout/Screen';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';

export function AllCategoriesScreen({navigation}: HomeScreenProps<'AllCategories'>): ReactElement {
  const {t, language} = useLocale();
  const {categories, groups} = useCatalog();

  function openCategory(categoryId: string): void {
    navigation.navigate('ProviderList', {categoryId});
  }

  return (
    <ScrollScreen
      header={
        <Header
          title={t('home.allCategories')}
          subtitle={t('home.serviceCount', {count: categories.length - groups.length})}
          trailing={
            <IconButton
              icon="magnify"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }>
      <ListCard>
        {groups.map(group => {
          const skills = categories.filter(category => category.parentId === group.id);
          return (
            <ExpandableRow
              key={group.id}
              leading={<CategoryIcon category={group} />}
              title={group.name[language]}
              value={t('home.serviceCount', {count: skills.length})}>
              <ListRow
                title={t('home.wholeGroup', {group: group.name[language]})}
                titleColor="info"
                onPress={() => openCategory(group.id)}
              />
              {skills.map(skill => (
                <ListRow
                  key={skill.id}
                  title={skill.name[language]}
                  onPress={() => openCategory(skill.id)}
                />
              ))}
            </ExpandableRow>
          );
        })}
      </ListCard>
    </ScrollScreen>
  );
}
