import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {Row} from '../../components/layout/Layout';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {MAX_FOUR_COLUMN_FONT_SCALE} from './CategoryGrid';

const URGENT_CATEGORIES = [
  {id: 'plumbing', icon: 'pipe-leak'},
  {id: 'electrical', icon: 'flash'},
  {id: 'locksmith', icon: 'key-variant'},
  {id: 'heating', icon: 'radiator'},
] as const;

export function UrgentBlock({onSelect}: {onSelect: (categoryId: string) => void}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const hasLargeFont = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE;
  return (
    <DarkLeadBlock style={styles.block}>
      <Row wrap style={styles.titleRow}>
        <Row gap="xs">
          <Icon name="lightning-bolt" color="star" />
          <Text role="heading" variant="heading" color="onLead">
            {t('home.urgent.title')}
          </Text>
        </Row>
        <Text variant="caption" color="onLead">
          {t('home.urgent.subtitle')}
        </Text>
      </Row>
      <Row wrap={hasLargeFont} style={styles.buttons}>
        {URGENT_CATEGORIES.map(({id, icon}) => (
          <Touchable
            key={id}
            aria-label={t('home.urgent.action', {service: t(`home.urgent.services.${id}`)})}
            onPress={() => onSelect(id)}
            style={[styles.button, hasLargeFont && styles.wideButton]}>
            <Icon name={icon} size={20} color="onLead" />
            <Text variant="label" weight="bold" color="onLead" align="center">
              {t(`home.urgent.services.${id}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </DarkLeadBlock>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  block: {gap: SPACE.sm, padding: SPACE.md},
  titleRow: {justifyContent: 'space-between', columnGap: SPACE.md},
  buttons: {gap: 6},
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.leadControl,
  },
  wideButton: {flexBasis: '40%'},
}));
