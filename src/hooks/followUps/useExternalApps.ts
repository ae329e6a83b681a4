import {
  createProviderPageUrl,
  type AgendaEntry,
  type FollowUp,
  type ProviderProfile,
} from '@havali/domain';
import {describeFullTime} from '../../i18n/describeSchedule';
import {createDirectionsUrl, createSmsUrl, type Destination} from '../../services/externalUrls';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

interface ExternalApps {
  openDirections(destination: Destination): void;
  /** Opens the share sheet with the provider's contact details and the time. */
  shareVisit(followUp: FollowUp): void;
  /** Opens a draft in the provider's own SMS app. Havali sends nothing to the entry's number. */
  inviteCustomer(entry: AgendaEntry, provider: ProviderProfile): void;
}

export function useExternalApps(): ExternalApps {
  const {t, language} = useLocale();
  const {system, pagesUrl} = useServices();
  const {showError, showWarning} = useToast();
  return {
    openDirections(destination) {
      system
        .openUrl(createDirectionsUrl(destination))
        .catch(() => showWarning(t('agenda.noNavigationApp')));
    },
    shareVisit({
      state,
      isTimeChanged,
      title,
      scheduledAt,
      providerId,
      providerName,
      providerPhone,
    }) {
      const isAgreed = state === 'Confirmed' && !isTimeChanged;
      const text = t(isAgreed ? 'followUps.sharedVisit' : 'followUps.sharedRequest', {
        title,
        name: providerName,
        phone: providerPhone,
        time: describeFullTime(t, language, scheduledAt),
        link: createProviderPageUrl(pagesUrl, providerId),
      });
      system.shareText(text).catch(showError);
    },
    inviteCustomer({customerPhone, scheduledAt}, {id, displayName}) {
      const text = t('agendaEntry.invitation.text', {
        name: displayName,
        time: describeFullTime(t, language, scheduledAt),
        link: createProviderPageUrl(pagesUrl, id),
      });
      system
        .openUrl(createSmsUrl(customerPhone, text))
        .catch(() => showWarning(t('agenda.noSmsApp')));
    },
  };
}
