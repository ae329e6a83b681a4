import {REPORT_REASONS} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

/** Each form's values as entered, valid or not, by the id of its provider or review. */
const formDraftStateSchema = z.object({
  review: z.record(z.string(), z.object({rating: z.number(), text: z.string()}).optional()),
  reply: z.record(z.string(), z.object({reply: z.string()}).optional()),
  report: z.record(
    z.string(),
    z.object({reason: z.enum(REPORT_REASONS).optional(), text: z.string()}).optional(),
  ),
});

type FormDraftState = z.output<typeof formDraftStateSchema>;

export type DraftKind = keyof FormDraftState;

export const useFormDraftStore = createPersistedStore('formDrafts', formDraftStateSchema, {
  review: {},
  reply: {},
  report: {},
});

/** An undefined `values` removes the draft. */
export function setFormDraft<Kind extends DraftKind>(
  kind: Kind,
  targetId: string,
  values: FormDraftState[Kind][string],
): void {
  useFormDraftStore.setState(state => ({[kind]: {...state[kind], [targetId]: values}}));
}
