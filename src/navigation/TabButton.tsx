import {formatNumber} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../components/art/Icon';
import {Text} from '../components/text/Text';
import {Touchable} from '../components/controls/Touchable';
import {useLocale} from '../hooks/useLocale';
import {useSessionStore} from '../store/sessionStore';
import {RADIUS, SPACE, createThemedStyles} from '../theme';
import type {TabParams} from './routes';

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

const TAB_ICONS: Record<keyof TabParams, {selected: IconName; unselected: IconName}> = {
  HomeTab: {selected: 'home-variant', unselected: 'home-variant-outline'},
  FollowUpsTab: {selected: 'calendar-check', unselected: 'calendar-check-outline'},
  DashboardTab: {selected: 'view-dashboard', unselected: 'view-dashboard-outline'},
  AgendaTab: {selected: 'calendar-check', unselected: 'calendar-check-outline'},
  SupportTab: {selected: 'message-text', unselected: 'message-text-outline'},
  ProfileTab: {selected: 'account-circle', unselected: 'account-circle-outline'},
};

export function TabButton({name, isSelected, onPress}: TabButtonProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const unreadCount = useSessionStore(({user}) =>
    name === 'SupportTab' ? (user?.unreadSupportCount ?? 0) : 0,
  );
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('tabs.withUnread', {label, unreadCount}) : label}
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          color={color}
          allowFontScaling={false}
        />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color="surface" allowFontScaling={false}>
              {formatNumber(unreadCount, language)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 2},
  badge: {
    position: 'absolute',
    top: -5,
    start: 16,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));
