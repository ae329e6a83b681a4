import {useNavigation} from '@react-navigation/native';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {TextLink} from '../../components/controls/TextLink';
import {useLocale} from '../../hooks/useLocale';
import type {SignedInRoute} from '../../navigation/routes';
import {PhoneFields, type PhoneStepProps} from './PhoneFields';
import {StepCard} from './StepCard';

type RouteName = SignedInRoute['name'];

/** Returns the key of the sentence that says why a guest must sign in to open `routeName`. */
function getMessageKey(routeName?: RouteName): ParseKeys {
  switch (routeName) {
    case 'FollowUpForm':
    case 'WriteReview':
    case 'Report':
    case 'ProviderWizard':
      return `signIn.reasons.${routeName}`;
    default:
      return 'signIn.phoneMessage';
  }
}

export function PhoneStep({
  nextRouteName,
  ...props
}: PhoneStepProps & {nextRouteName?: RouteName}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <StepCard step="phone" title={t('signIn.phoneTitle')} message={t(getMessageKey(nextRouteName))}>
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
