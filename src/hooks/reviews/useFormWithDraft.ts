import {useEffect, useEffectEvent, useState} from 'react';
import type {DefaultValues, FieldValues, UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {shallow} from 'zustand/shallow';
import {setFormDraft, useFormDraftStore, type DraftKind} from '../../store/formDraftStore';
import {useSchemaForm} from '../useSchemaForm';

type DraftValues = NonNullable<Parameters<typeof setFormDraft>[2]>;

export interface DraftOptions<Values extends DraftValues> {
  kind: DraftKind;
  /** The id of the provider or review that the form is about. */
  targetId: string;
  schema: z.ZodType<Values, Values>;
  /** What the server has, or the values of an empty form. */
  savedValues: DefaultValues<NoInfer<Values>>;
}

export interface DraftState {
  hasDraft: boolean;
  /** True if the form opened with a draft, until `discardDraft` is called. */
  isRestored: boolean;
  /** Removes the draft and resets the form to `savedValues`. */
  discardDraft: () => void;
}

/** Also compares the parsed `values`, because a draft outlives a submission without a response. */
function hasUnsavedChanges<Values extends DraftValues>(
  values: FieldValues,
  {schema, savedValues}: DraftOptions<Values>,
): boolean {
  return [values, schema.safeParse(values).data].every(
    candidate => !shallow<unknown>(candidate, savedValues),
  );
}

export function useHasDraft<Values extends DraftValues>(options: DraftOptions<Values>): boolean {
  return useFormDraftStore(drafts => {
    const values = drafts[options.kind][options.targetId];
    return values !== undefined && hasUnsavedChanges(values, options);
  });
}

/**
 * Creates a form that starts from its stored draft and stores every change. The form's submission
 * must remove the draft on success.
 */
export function useFormWithDraft<Values extends DraftValues>(
  options: DraftOptions<Values>,
): {form: UseFormReturn<Values, unknown, Values>; draft: DraftState} {
  const {kind, targetId, schema, savedValues} = options;
  const hasDraft = useHasDraft(options);
  const [isRestored, setIsRestored] = useState(hasDraft);
  const draftValues = hasDraft ? useFormDraftStore.getState()[kind][targetId] : undefined;
  const form = useSchemaForm(schema, {...savedValues, ...draftValues});

  const storeValues = useEffectEvent((values: Values) =>
    setFormDraft(kind, targetId, hasUnsavedChanges(values, options) ? {...values} : undefined),
  );
  const {subscribe, getValues} = form;
  useEffect(() => {
    // Removes a draft that equals `savedValues`.
    storeValues(getValues());
    return subscribe({
      formState: {values: true},
      // Another event, such as a blur after a successful submission, would store the draft again.
      callback: ({type, values}) => type === 'change' && storeValues(values),
    });
  }, [subscribe, getValues]);

  function discardDraft(): void {
    setFormDraft(kind, targetId, undefined);
    setIsRestored(false);
    form.reset(savedValues);
  }

  return {form, draft: {hasDraft, isRestored, discardDraft}};
}
