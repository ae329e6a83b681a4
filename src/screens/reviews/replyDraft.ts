import {replyFormSchema, type Review} from '@havali/domain';
import type {DraftOptions} from '../../hooks/reviews/useFormWithDraft';

export function getReplyDraftOptions({id, reply}: Review): DraftOptions<{reply: string}> {
  return {kind: 'reply', targetId: id, schema: replyFormSchema, savedValues: {reply: reply ?? ''}};
}
