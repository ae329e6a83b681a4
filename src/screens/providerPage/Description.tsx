import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextLink} from '../../components/controls/TextLink';
import {UserText} from '../../components/text/UserText';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

const MAX_UNCOLLAPSED_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 3;

export function Description({text}: {text: string}): ReactElement {
  const {t} = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <UserText>{text}</UserText>;
  }
  return (
    <View>
      <UserText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</UserText>
      <TextLink
        label={t(isExpanded ? 'common.less' : 'common.more')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -SPACE.sm},
});
