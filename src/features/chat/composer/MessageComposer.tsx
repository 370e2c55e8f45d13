import { MAX_PHOTO_COUNT } from '@chaikha/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AttachmentStrip, IconButton, usePhotoPicker } from '@/components';
import { useHome } from '@/session';
import { messageQueued, useClientDispatch } from '@/store';

import type { Chat } from '../chats';
import { ButtonSpinner, Composer } from './Composer';
import { type ContentInput, useContentDraft } from './useContentDraft';

interface MessageComposerProps {
  chat: Chat;
  /** Fills the field when it has no text. */
  initialText?: string;
  onQueued(): void;
}

export function MessageComposer({ chat, initialText, onQueued }: MessageComposerProps) {
  const { t } = useTranslation();
  const { id: membershipId } = useHome();
  const dispatch = useClientDispatch();
  const draft = useContentDraft(chat.kind);
  const remainingCount = MAX_PHOTO_COUNT - draft.photoKeys.length;
  const picker = usePhotoPicker({
    title: t('photos.add'),
    maxCount: remainingCount,
    onPick: (pickedKeys) => draft.update({ photoKeys: [...draft.photoKeys, ...pickedKeys] }),
  });

  const prefillText = useEffectEvent((text: string) => draft.text === '' && draft.update({ text }));
  useEffect(() => {
    if (initialText) prefillText(initialText);
  }, [initialText]);

  function queueMessage(input: ContentInput) {
    dispatch(messageQueued({ ...input, chatId: chat.id, membershipId, queuedAt: Date.now() }));
    draft.discard();
    onQueued();
  }

  const photoButton = (
    <IconButton
      icon="image-outline"
      variant="tinted"
      accessibilityLabel={remainingCount > 0 ? t('photos.add') : t('photos.limit', { limit: MAX_PHOTO_COUNT })}
      isDisabled={remainingCount === 0}
      onPress={picker.openSourceSheet}
    />
  );

  return (
    <Composer
      draft={draft}
      label={t('chat.placeholder')}
      leading={picker.isProcessing ? <ButtonSpinner /> : photoButton}
      isSendDisabled={picker.isProcessing}
      onSend={queueMessage}
    >
      {draft.photoKeys.length > 0 && (
        // One row, since a second would leave no room for the messages above a small phone's keyboard.
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <AttachmentStrip photoKeys={draft.photoKeys} onChange={(photoKeys) => draft.update({ photoKeys })} />
        </ScrollView>
      )}
      {picker.overlays}
    </Composer>
  );
}
