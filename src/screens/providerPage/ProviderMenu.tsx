import type {ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/layout/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';

export interface HeaderButtonProps {
  entry: ListingEntry;
  variant: 'plain' | 'surface';
}

export function ProviderMenu({entry, variant}: HeaderButtonProps): ReactElement {
  const {t} = useLocale();
  const sheet = useDisclosure();
  const shareProvider = useShareProvider();
  const openSignedInRoute = useSignedInNavigation();
  return (
    <>
      <IconButton
        variant={variant}
        icon="dots-vertical"
        label={t('providerPage.menu')}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={entry.displayName}>
        <View>
          <ListRow
            icon="share-variant-outline"
            title={t('providerPage.share')}
            onPress={() => {
              sheet.onClose();
              shareProvider(entry);
            }}
          />
          <ListRow
            icon="flag-outline"
            title={t('providerPage.reportProvider')}
            onPress={() => {
              sheet.onClose();
              openSignedInRoute({name: 'Report', params: {providerId: entry.id}});
            }}
          />
        </View>
      </Sheet>
    </>
  );
}
