import { type ContentType, getContentReportId } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { AppText, Button, ChoiceRow, ErrorNotice, RowCard, Sheet, useSubmission } from '@/components';
import { useHome, useSession } from '@/session';

const REASONS = ['spam', 'harassment', 'explicit', 'privacy', 'scam', 'other'] as const;

interface ReportSheetProps {
  targetType: ContentType;
  targetId: string;
  onDismiss(): void;
}

export function ReportSheet({ targetType, targetId, onDismiss }: ReportSheetProps) {
  const { t } = useTranslation();
  const { restClient } = useApi();
  const { userId: reporterId } = useSession();
  const { projectId } = useHome();
  const isOnline = useIsOnline();
  // The office reads the reason as text, so the report stores its label.
  const [reason, setReason] = useState<string>();

  const path = `contentReports/${getContentReportId(targetType, targetId, reporterId)}`;
  const submission = useSubmission({
    sendRequest: () => restClient.createDocumentOnce(path, { targetType, targetId, reporterId, projectId, reason }),
    successMessage: t('moderation.report.done'),
    onDone: onDismiss,
  });

  return (
    <Sheet isVisible title={t('moderation.report.title')} onDismiss={onDismiss}>
      <AppText color="muted">{t('moderation.report.message')}</AppText>
      <RowCard>
        {REASONS.map((name) => t(`moderation.report.reasons.${name}`)).map((label) => (
          <ChoiceRow
            key={label}
            role="radio"
            title={label}
            isChecked={label === reason}
            onPress={() => setReason(label)}
          />
        ))}
      </RowCard>
      <ErrorNotice error={submission.error} />
      <Button
        label={t('moderation.report.submit')}
        isLoading={submission.isBusy}
        isDisabled={!reason || !isOnline}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
