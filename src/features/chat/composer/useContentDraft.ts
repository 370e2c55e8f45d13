import { isBlankText, MAX_TEXT_LENGTH } from '@chaikha/domain';

import { createRandomId, useServices } from '@/services';
import { useDraft } from '@/session';

interface DraftValues {
  /** Becomes the document's id. It is stored with the text, so a retry after a restart creates nothing twice. */
  id: string;
  text: string;
  photoKeys: string[];
}

/** The selected home's stored draft of a message, post or comment. */
export function useContentDraft(draftName: string) {
  const { device } = useServices();
  const { values, save, discard } = useDraft<DraftValues>(draftName);
  const { text = '', photoKeys = [] } = values ?? {};
  const submittedText = isBlankText(text) ? '' : text.trim();
  const isValid = (submittedText !== '' || photoKeys.length > 0) && text.length <= MAX_TEXT_LENGTH;

  return {
    /** Undefined while the draft is empty. */
    id: values?.id,
    text,
    photoKeys,
    /** What to send; undefined while the draft is blank or too long. */
    input: values && isValid ? { ...values, text: submittedText } : undefined,
    discard,
    update(change: Partial<Omit<DraftValues, 'id'>>) {
      const nextValues = { id: values?.id ?? createRandomId(device), text, photoKeys, ...change };
      if (nextValues.text === '' && nextValues.photoKeys.length === 0) discard();
      else save(nextValues, nextValues.photoKeys);
    },
  };
}

export type ContentDraft = ReturnType<typeof useContentDraft>;
export type ContentInput = NonNullable<ContentDraft['input']>;
