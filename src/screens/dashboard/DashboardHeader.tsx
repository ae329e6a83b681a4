import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/media/Avatar';
import {Icon} from '../../components/art/Icon';
import {ShareQrButton} from '../../components/provider/ShareQrButton';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import {FontScaleLimitContext, MAX_PINNED_FONT_SCALE} from '../../theme';
import {STATUS_APPEARANCES} from './statusAppearances';

// A longer name wraps in smaller type. An ellipsis would hide the start of a Persian name in English.
const MAX_TITLE_NAME_LENGTH = 16;

/** It scrolls with the content, because a long name in a large font takes half of the viewport. */
export function DashboardHeader({provider}: {provider?: ProviderProfile | null}): ReactElement {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  if (!provider) {
    return (
      <Text role="heading" variant="display">
        {t('tabs.DashboardTab')}
      </Text>
    );
  }
  const {displayName, photoKey, status, cityId} = provider;
  const city = citiesById.get(cityId);
  // No customer can choose an inactive city, so its lists are unreachable.
  const listingState = status === 'Verified' && city?.active === false ? 'inactiveCity' : status;
  const {icon, tone} = STATUS_APPEARANCES[listingState];
  return (
    <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
      <Row gap="sm">
        <Avatar name={displayName} photoKey={photoKey} size={48} />
        <Column fill>
          <Text
            role="heading"
            variant={displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}>
            {t('dashboard.greeting', {name: displayName})}
          </Text>
          <Row gap="xs" aria-live="polite" collapsable={false}>
            <Icon name={icon} color={tone} size={16} />
            <Text variant="caption">
              {t(`dashboard.statusLine.${listingState}`, {city: city?.name[language] ?? ''})}
            </Text>
          </Row>
        </Column>
        <ShareQrButton provider={provider} />
      </Row>
    </FontScaleLimitContext>
  );
}
