import {formatPhoneNumber, type User} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/media/Avatar';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles, useHasRoomForIcon} from '../../theme';

export function AccountSummary({user}: {user: User}): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Row gap="md" style={styles.summary}>
      {user.displayName !== null && hasRoomForIcon && (
        <View style={styles.avatarRing}>
          <Avatar name={user.displayName} size={52} />
        </View>
      )}
      <Column fill>
        <Text role="heading" variant="title">
          {user.displayName ?? t('profile.addName')}
        </Text>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {formatPhoneNumber(user.phone, language)}
        </Text>
      </Column>
      <IconButton
        icon="pencil-outline"
        variant="surface"
        label={t('profile.editName')}
        onPress={() => navigation.navigate('EditName')}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  summary: {marginBottom: SPACE.xs},
  avatarRing: {padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.surface},
}));
