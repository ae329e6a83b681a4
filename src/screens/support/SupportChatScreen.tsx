import {useEffect, type ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {prefillDraft} from '../../store/supportStore';
import {SupportThread} from './SupportThread';

export function SupportChatScreen({route}: RootScreenProps<'SupportChat'>): ReactElement {
  const draftText = route.params?.draftText;
  useEffect(() => (draftText ? prefillDraft(draftText) : undefined), [draftText]);
  return <SupportThread backButton="back" />;
}
