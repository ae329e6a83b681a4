import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Avatar} from '../../components/media/Avatar';
import {MAX_HEADER_FONT_SCALE, SkyHeader} from '../../components/layout/Header';
import {Icon} from '../../components/art/Icon';
import {ShareQrButton} from '../../components/provider/ShareQrButton';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useLocale} from '../../hooks/useLocale';
import {STATUS_APPEARANCES} from './statusAppearances';

// A longer name wraps in smaller type. An ellipsis would hide the start of a Persian name in English.
const MAX_TITLE_NAME_LENGTH = 16;

export function DashboardHeader({provider}: {provider?: ProviderProfile | null}): ReactElement {
  const {t, language} = useLocale();
  const {citiesById} = useCatalog();
  if (!provider) {
    return (
      <SkyHeader>
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('tabs.DashboardTab')}
        </Text>
      </SkyHeader>
    );
  }
  const {displayName, photoKey, status, cityId} = provider;
  const {icon, tone} = STATUS_APPEARANCES[status];
  return (
    <SkyHeader trailing={<ShareQrButton provider={provider} />}>
      <Avatar name={displayName} photoKey={photoKey} size={52} />
      <Column fill>
        <Text
          role="heading"
          variant={displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('dashboard.greeting', {name: displayName})}
        </Text>
        <Row gap="xs" aria-live="polite" collapsable={false}>
          <Icon name={icon} color={tone} size={16} />
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t(`dashboard.statusLine.${status}`, {
              city: citiesById.get(cityId)?.name[language] ?? '',
            })}
          </Text>
        </Row>
      </Column>
    </SkyHeader>
  );
}
