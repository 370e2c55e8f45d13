import { MINUTE_MS } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import type { AppError } from '@/api';
import { ErrorNotice, Notice } from '@/components';
import { useCurrentTime } from '@/i18n';

const REASONS_WITH_NEXT_STEP = [
  'invite_code_malformed',
  'invite_code_not_found',
  'invite_code_expired',
  'invite_code_used',
  'project_not_supported',
  'already_a_member',
] as const;

/** Names the refusal of an invite code and what to do next. A wait counts down from `submittedAt`. */
export function InviteErrorNotice({ error, submittedAt }: { error: AppError; submittedAt: number }) {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, useCurrentTime().getTime() - submittedAt);

  if (error.reason === 'invite_attempts_exhausted') {
    const count = Math.ceil(((error.retryAfterSeconds ?? 0) * 1000 - elapsedMs) / MINUTE_MS);
    if (count <= 0) return null;
    return <Notice tone="error" title={t(`errors.${error.reason}`)} message={t('memberships.join.wait', { count })} />;
  }

  const reason = REASONS_WITH_NEXT_STEP.find((candidate) => candidate === error.reason);
  if (!reason) return <ErrorNotice error={error} />;
  return <Notice tone="error" title={t(`errors.${reason}`)} message={t(`memberships.join.nextStep.${reason}`)} />;
}
