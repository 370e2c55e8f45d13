import type { ContentType } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { AppText, ConfirmationDialog, ListRow, RequestDialog, RowCard, Sheet, useToast } from '@/components';
import { useServices } from '@/services';
import { useSession } from '@/session';
import { blockChangeQueued, useClientDispatch } from '@/store';

import { type Content, isFromOffice, useAuthorName } from './content';
import { ReportSheet } from './ReportSheet';

const COLLECTION_BY_TYPE = { post: 'posts', comment: 'comments' };

interface ContentActionsProps {
  type: ContentType;
  content: Content;
  /** Set for the office chat, whose messages can only be copied. */
  isPrivate?: boolean;
  /** Called after `content` was deleted or its author blocked. */
  onRemoved?(): void;
  onDismiss(): void;
}

/** While mounted, the menu of a post, comment or message, and then the step that the resident chooses from it. */
export function ContentActions({ type, content, isPrivate = false, onRemoved, onDismiss }: ContentActionsProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { restClient } = useApi();
  const { userId } = useSession();
  const { showSuccess, showError } = useToast();
  const dispatch = useClientDispatch();
  const isOnline = useIsOnline();
  const name = useAuthorName(content);
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'delete'>('menu');

  const isOwn = content.authorId === userId;
  const canReport = !isOwn && !isPrivate;
  const blockedId = canReport && !isFromOffice(content) ? content.authorId : null;
  const onlineOnlyProps = { isDisabled: !isOnline, subtitle: isOnline ? undefined : t('moderation.needsConnection') };

  function copyText() {
    onDismiss();
    system.copyText(content.text).then(() => showSuccess(t('moderation.copy.done')), showError);
  }

  function finishRemoval() {
    onDismiss();
    onRemoved?.();
  }

  if (step === 'report') return <ReportSheet targetType={type} targetId={content.id} onDismiss={onDismiss} />;

  if (step === 'delete' && type !== 'message') {
    return (
      <RequestDialog
        icon="trash-outline"
        title={t(`moderation.delete.${type}.title`)}
        message={t(`moderation.delete.${type}.message`)}
        confirmLabel={t('moderation.delete.confirm')}
        successMessage={t(`moderation.delete.${type}.done`)}
        sendRequest={() => restClient.deleteDocument(`${COLLECTION_BY_TYPE[type]}/${content.id}`)}
        onDone={finishRemoval}
        onDismiss={onDismiss}
      />
    );
  }

  if (step === 'block' && blockedId) {
    return (
      <ConfirmationDialog
        isVisible
        icon="ban-outline"
        title={t('moderation.block.title', { name })}
        message={t('moderation.block.message')}
        confirmLabel={t('moderation.block.confirm')}
        isDestructive
        onConfirm={() => {
          dispatch(blockChangeQueued({ blockedId, blockedName: name, isBlocked: true }));
          showSuccess(t('moderation.block.done', { name }));
          finishRemoval();
        }}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <Sheet isVisible title={name} onDismiss={onDismiss}>
      {content.text !== '' && (
        // Selectable here rather than in the list, where selection would take the long press.
        <AppText selectable color="muted" numberOfLines={isFromOffice(content) ? undefined : 3}>
          {content.text}
        </AppText>
      )}
      <RowCard>
        {content.text !== '' && (
          <ListRow icon="copy-outline" title={t('moderation.copy.action')} trailing={null} onPress={copyText} />
        )}
        {canReport && (
          <ListRow
            {...onlineOnlyProps}
            icon="flag-outline"
            tone="warning"
            title={t('moderation.report.action')}
            onPress={() => setStep('report')}
          />
        )}
        {blockedId && (
          <ListRow
            icon="ban-outline"
            tone="error"
            title={t('moderation.block.action')}
            onPress={() => setStep('block')}
          />
        )}
        {isOwn && type !== 'message' && (
          <ListRow
            {...onlineOnlyProps}
            icon="trash-outline"
            tone="error"
            title={t(`moderation.delete.${type}.action`)}
            onPress={() => setStep('delete')}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
