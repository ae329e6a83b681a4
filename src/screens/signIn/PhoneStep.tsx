import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {TextLink} from '../../components/controls/TextLink';
import {useLocale} from '../../hooks/useLocale';
import {PhoneFields, type PhoneStepProps} from './PhoneFields';
import {StepCard} from './StepCard';

export function PhoneStep(props: PhoneStepProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <StepCard step="phone" title={t('signIn.phoneTitle')} message={t('signIn.phoneMessage')}>
      <PhoneFields {...props} label={t('signIn.phoneLabel')} />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          {t('signIn.consent')}
        </Text>
        <TextLink label={t('legal.title')} onPress={() => navigation.navigate('Legal')} />
      </Column>
    </StepCard>
  );
}
