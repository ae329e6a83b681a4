import type {FollowUp} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {STATE_APPEARANCES, getFollowUpStatus} from '../../components/followUps/appearance';
import {StatusBadge} from '../../components/followUps/StatusBadge';
import {Row} from '../../components/layout/Layout';
import {LeadBlock} from '../../components/layout/LeadBlock';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeDayAndTime, describeSeries} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {SPACE, THEMES, ThemeContext} from '../../theme';

interface NextVisitBlockProps {
  followUp: FollowUp;
  children: ReactNode;
}

/** The lead block of My Follow-ups. Pressing its summary opens the detail screen. */
export function NextVisitBlock({followUp, children}: NextVisitBlockProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <LeadBlock tone={STATE_APPEARANCES[getFollowUpStatus(followUp, now)].tone}>
      {/* The gradient is the same in both themes, so its badge and buttons are too. */}
      <ThemeContext value={THEMES.light}>
        <Touchable
          onPress={() =>
            navigation.navigate('FollowUpDetail', {
              followUpId: followUp.id,
              listedFollowUp: followUp,
            })
          }>
          <Row wrap gap="xs" style={styles.heading}>
            <Text variant="label" weight="bold" color="onLead">
              {t('followUps.nextVisit')}
            </Text>
            <StatusBadge followUp={followUp} />
          </Row>
          <Text variant="display" color="onLead">
            {describeDayAndTime(t, language, followUp.scheduledAt, now)}
          </Text>
          <Text weight="bold" color="onLead" numberOfLines={2}>
            {followUp.title}
          </Text>
          {followUp.series && (
            <Text variant="label" color="onLead">
              {describeSeries(t, followUp.series)}
            </Text>
          )}
        </Touchable>
        {children}
      </ThemeContext>
    </LeadBlock>
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between', marginBottom: SPACE.xs},
});
