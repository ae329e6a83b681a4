import type {ProviderStatus} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IdentityResubmission} from '../../components/media/IdentityResubmission';
import {NoticeCard} from '../../components/NoticeCard';
import {Text} from '../../components/Text';
import {UserText} from '../../components/UserText';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {STATUS_APPEARANCES} from './statusAppearances';

interface StatusCardProps {
  status: Exclude<ProviderStatus, 'Verified'>;
  reason: string | null;
}

/** Says why the page is not listed, and offers the next step. */
export function StatusCard({status, reason}: StatusCardProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <NoticeCard
      {...STATUS_APPEARANCES[status]}
      title={t(`dashboard.statusCard.${status}.title`)}
      message={t(`dashboard.statusCard.${status}.message`)}>
      {reason !== null && (
        <View style={styles.reason}>
          <Text variant="label" weight="bold" color="danger">
            {t('dashboard.statusReason')}
          </Text>
          <UserText>{reason}</UserText>
        </View>
      )}
      {status === 'Rejected' && <IdentityResubmission />}
      {status === 'Suspended' && (
        <Button
          icon="message-text-outline"
          label={t('common.messageSupport')}
          onPress={() => navigation.navigate('SupportChat')}
        />
      )}
    </NoticeCard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  reason: {padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.dangerTint},
}));
