import type {ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {TextLink} from '../../components/controls/TextLink';
import {Row} from '../../components/layout/Layout';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useSignedInNavigation} from '../../hooks/session/useSignedInNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import type {StoredListName} from '../../navigation/routes';
import {useOwnProviderId} from '../../store/sessionStore';
import {SPACE, createThemedStyles} from '../../theme';

interface StoredProviderActionsProps {
  entry: ListingEntry;
  listName: StoredListName;
  onRemove: () => void;
}

export function StoredProviderActions({
  entry: {id: providerId, displayName: name},
  listName,
  onRemove,
}: StoredProviderActionsProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const openSignedInRoute = useSignedInNavigation();
  const isOwnProvider = useOwnProviderId() === providerId;
  const dialog = useDisclosure();
  return (
    <Row style={styles.actions}>
      <Row fill>
        {!isOwnProvider && (
          <TextLink
            icon="calendar-plus"
            color="primary"
            label={t('providerPage.registerFollowUp')}
            onPress={() => openSignedInRoute({name: 'FollowUpForm', params: {providerId}})}
            style={styles.link}
          />
        )}
      </Row>
      <IconButton
        icon={listName === 'saved' ? 'heart' : 'trash-can-outline'}
        color={listName === 'saved' ? 'danger' : 'textSecondary'}
        label={t('myProviders.removeProvider', {name})}
        onPress={dialog.onOpen}
      />
      <ConfirmDialog
        {...dialog}
        title={t(`myProviders.${listName}.removeTitle`)}
        message={t(`myProviders.${listName}.removeMessage`, {name})}
        confirmLabel={t('common.remove')}
        onConfirm={() => {
          dialog.onClose();
          onRemove();
        }}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  actions: {
    marginHorizontal: SPACE.md,
    paddingEnd: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: {flexShrink: 1},
}));
