import { draftDiscarded, draftSaved, useClientDispatch, useClientSelector } from '@/store';

import { useHome } from './contexts';

/** The selected home's stored draft of the form called `formName`. It survives a restart; `Values` must be JSON. */
export function useDraft<Values>(formName: string) {
  const { id: membershipId } = useHome();
  const dispatch = useClientDispatch();
  const key = `${formName}:${membershipId}`;
  const values = useClientSelector((state) => state.drafts[key]?.values) as Values | undefined;

  return {
    /** Undefined until the form has been edited. */
    values,
    save: (nextValues: Values, photoKeys: string[]) =>
      void dispatch(draftSaved({ key, draft: { membershipId, photoKeys, values: nextValues } })),
    discard: () => void dispatch(draftDiscarded(key)),
  };
}
