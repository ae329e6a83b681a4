import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {useCatalog, useCategory} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import type {HomeScreenProps} from '../../navigation/routes';
import {GroupRail} from './GroupRail';
import {GroupSkillList} from './GroupSkillList';

export function AllCategoriesScreen({navigation}: HomeScreenProps<'AllCategories'>): ReactElement {
  const {t} = useLocale();
  const {categories, groups} = useCatalog();
  const [selectedGroupId, setSelectedGroupId] = useState(groups[0].id);
  const selectedGroup = useCategory(selectedGroupId);
  return (
    <Screen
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
      <View style={styles.panes}>
        <GroupRail
          groups={groups}
          selectedGroupId={selectedGroupId}
          onSelect={setSelectedGroupId}
        />
        <GroupSkillList
          // Resets the scroll position for each group.
          key={selectedGroupId}
          group={selectedGroup}
          onSelect={categoryId => navigation.navigate('ProviderList', {categoryId})}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({panes: {flex: 1, flexDirection: 'row'}});
