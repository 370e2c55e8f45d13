import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { ConfirmationDialog, ErrorNotice, useToast } from '@/components';

import { deleteContent } from './content-writes';

const COLLECTION_BY_TYPE = { post: 'posts', comment: 'comments' };

interface DeleteContentDialogProps {
  type: keyof typeof COLLECTION_BY_TYPE;
  contentId: string;
  onDeleted(): void;
  onDismiss(): void;
}

export function DeleteContentDialog({ type, contentId, onDeleted, onDismiss }: DeleteContentDialogProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { showSuccess } = useToast();
  const mutation = useMutation({
    mutationFn: () => deleteContent(api, `${COLLECTION_BY_TYPE[type]}/${contentId}`),
    onSuccess: () => showSuccess(t(`moderation.delete.${type}.done`)),
  });

  return (
    <ConfirmationDialog
      isVisible
      icon="trash-outline"
      title={t(`moderation.delete.${type}.title`)}
      message={t(`moderation.delete.${type}.message`)}
      confirmLabel={t('moderation.delete.confirm')}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onDeleted })}
      onDismiss={onDismiss}
    >
      <ErrorNotice error={mutation.error} />
    </ConfirmationDialog>
  );
}
