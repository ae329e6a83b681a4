import type {ReactElement} from 'react';
import type {DraftState} from '../../hooks/reviews/useFormWithDraft';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../feedback/Banner';

export function RestoredDraftBanner({draft}: {draft: DraftState}): ReactElement | null {
  const {t} = useLocale();
  if (!draft.isRestored) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="history"
      message={t('formDraft.restored')}
      action={{label: t('formDraft.discard'), onPress: draft.discardDraft}}
    />
  );
}
