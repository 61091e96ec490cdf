import {createContext, useContext, useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/** Form values by schema. Provided by a container that unmounts its forms while they are still in use. */
export type FormDrafts = Map<object, FieldValues>;
export const FormDraftsContext = createContext<FormDrafts | null>(null);

/** Saves `form`'s values at unmount and restores them at the next mount. Does nothing without a `FormDraftsContext`. */
export function useFormDraft<Input extends FieldValues>(
  schema: object,
  form: Pick<UseFormReturn<Input>, 'getValues' | 'reset'>,
): void {
  const drafts = useContext(FormDraftsContext);
  const {getValues, reset} = form;
  useEffect(() => {
    const draft = drafts?.get(schema);
    if (draft) {
      reset(draft as Input, {keepDefaultValues: true});
    }
    return () => void drafts?.set(schema, getValues());
  }, [drafts, schema, getValues, reset]);
}
