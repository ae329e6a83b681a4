import type {ListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {Avatar} from '../../components/media/Avatar';
import {useCallProvider} from '../../hooks/contacts/useCallProvider';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {useHasRoomForIcon} from '../../theme';

/** A provider with Call only, because an outdated build cannot open a provider's page. */
export function StoredContactCard({entry}: {entry: ListingEntry}): ReactElement {
  const {t} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const callProvider = useCallProvider();
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <ListCard>
      <ListRow
        leading={
          hasRoomForIcon && <Avatar name={entry.displayName} photoKey={entry.photoKey} size={48} />
        }
        title={entry.displayName}
        subtitle={getSkillNames(entry.categoryIds)}
        trailing={
          <IconButton
            icon="phone"
            variant="tinted"
            label={t('directory.callProvider', {name: entry.displayName})}
            onPress={() => callProvider(entry)}
          />
        }
      />
    </ListCard>
  );
}
