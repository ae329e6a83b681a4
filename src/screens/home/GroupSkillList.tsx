import type {Category} from '@havali/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {useCategoryIconProps} from '../../components/directory/CategoryIcon';
import {PlainList} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {LeadBlock} from '../../components/layout/LeadBlock';
import {ListRow} from '../../components/layout/ListRow';
import {Text} from '../../components/text/Text';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import {MAX_PINNED_FONT_SCALE, SPACE} from '../../theme';

// Above this font scale, a skill's name needs the full row width.
const MAX_ICON_FONT_SCALE = 1.3;

function SkillRow({skill, onPress}: {skill: Category; onPress: () => void}): ReactElement {
  const {language} = useLocale();
  const {icon, hue} = useCategoryIconProps(skill);
  const hasIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  return (
    <ListRow
      leading={hasIcon && <Icon name={icon} hue={hue} />}
      title={skill.name[language]}
      trailing={null}
      onPress={onPress}
    />
  );
}

interface GroupSkillListProps {
  group: Category;
  onSelect: (categoryId: string) => void;
}

export function GroupSkillList({group, onSelect}: GroupSkillListProps): ReactElement {
  const {t, language} = useLocale();
  const skills = useCatalog().categories.filter(({parentId}) => parentId === group.id);
  const paddingBottom = useBottomInset() + SPACE.lg;
  const groupLabel = t('home.wholeGroup', {group: group.name[language]});
  return (
    <ScrollView style={styles.list} contentContainerStyle={[styles.content, {paddingBottom}]}>
      <Touchable aria-label={groupLabel} onPress={() => onSelect(group.id)}>
        <LeadBlock tone="primary" style={styles.groupBlock}>
          <Text variant="heading" color="onLead" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {groupLabel}
          </Text>
          <Row style={styles.countRow}>
            <Text variant="label" color="onLead" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {t('home.serviceCount', {count: skills.length})}
            </Text>
            <Icon name="arrow-right" color="onLead" />
          </Row>
        </LeadBlock>
      </Touchable>
      <PlainList>
        {skills.map(skill => (
          <SkillRow key={skill.id} skill={skill} onPress={() => onSelect(skill.id)} />
        ))}
      </PlainList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {gap: SPACE.xs, padding: SPACE.md},
  groupBlock: {gap: SPACE.xs, padding: SPACE.md},
  countRow: {justifyContent: 'space-between'},
});
