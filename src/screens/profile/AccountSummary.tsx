import {formatPhoneNumber} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/media/Avatar';
import {IconButton} from '../../components/controls/IconButton';
import {Column, Row} from '../../components/layout/Layout';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {useUser} from '../../store/sessionStore';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

export function AccountSummary(): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useUser();
  if (!user) {
    return <CardListSkeleton count={1} />;
  }
  return (
    <Row gap="md" style={styles.summary}>
      {user.displayName !== null && (
        <View style={styles.avatarRing}>
          <Avatar name={user.displayName} size={52} />
        </View>
      )}
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={2}>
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
