import type {Category} from '@havali/domain';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {useCategoryIconProps} from '../../components/directory/CategoryIcon';
import {Text} from '../../components/text/Text';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import {SPACE, createThemedStyles} from '../../theme';

const RAIL_WIDTH = 92;
// A wider rail leaves too little width for the skills on a narrow phone.
const MAX_RAIL_FONT_SCALE = 1.2;

interface GroupButtonProps {
  group: Category;
  isSelected: boolean;
  onPress: () => void;
}

function GroupButton({group, isSelected, onPress}: GroupButtonProps): ReactElement {
  const {language} = useLocale();
  const styles = useStyles();
  const {icon, hue} = useCategoryIconProps(group);
  return (
    <Touchable
      aria-label={group.name[language]}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}>
      <Icon name={icon} hue={hue} size={26} />
      <Text
        variant="caption"
        align="center"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_RAIL_FONT_SCALE}
        style={styles.label}>
        {group.name[language]}
      </Text>
    </Touchable>
  );
}

interface GroupRailProps {
  groups: Category[];
  selectedGroupId: string;
  onSelect: (groupId: string) => void;
}

/** A navigation rail of the category groups. */
export function GroupRail({groups, selectedGroupId, onSelect}: GroupRailProps): ReactElement {
  const styles = useStyles();
  const width = RAIL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_RAIL_FONT_SCALE);
  const paddingBottom = useBottomInset() + SPACE.lg;
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      style={[styles.rail, {width}]}
      contentContainerStyle={{paddingBottom}}>
      {groups.map(group => (
        <GroupButton
          key={group.id}
          group={group}
          isSelected={group.id === selectedGroupId}
          onPress={() => onSelect(group.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  rail: {flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface},
  button: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.md,
    paddingEnd: 3,
    borderStartWidth: 3,
    borderColor: colors.transparent,
  },
  selectedButton: {borderColor: colors.primary, backgroundColor: colors.background},
  label: {alignSelf: 'stretch'},
}));
