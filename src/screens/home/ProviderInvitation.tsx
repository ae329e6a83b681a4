import type {ReactElement} from 'react';
import {IconTile} from '../../components/art/IconTile';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';
import {SuggestionCard} from './SuggestionCard';

export function ProviderInvitation(): ReactElement | null {
  const {t} = useLocale();
  const openSignedInRoute = useSignedInNavigation();
  if (useOwnProviderId()) {
    return null;
  }
  return (
    <SuggestionCard
      tone="primary"
      leading={<IconTile icon="toolbox" hue="green" size={44} />}
      title={t('home.invitation.title')}
      subtitle={t('home.invitation.message')}
      onPress={() => openSignedInRoute({name: 'ProviderWizard'})}
    />
  );
}
