import { INVITE_CODE_LENGTH, inviteCodeInputSchema, normalizeInviteCode } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppError, convertToAppError, useApi } from '@/api';
import { useClientId } from '@/services';
import { pendingInviteCodeChanged, useClientDispatch, useClientSelector } from '@/store';

export function useInviteCodeForm() {
  const { callFunction } = useApi();
  const dispatch = useClientDispatch();
  const linkedCode = useClientSelector((state) => state.session.pendingInviteCode);
  const [code, setCode] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const requestId = useClientId();

  if (linkedCode !== null && linkedCode !== code) setCode(linkedCode);
  useEffect(() => {
    if (linkedCode !== null) dispatch(pendingInviteCodeChanged(null));
  }, [dispatch, linkedCode]);

  const redemption = useMutation({
    mutationFn: (inviteCode: string) => callFunction('redeemInviteCode', { inviteCode, requestId }),
  });
  const isSubmitting = redemption.isPending || redemption.isSuccess;

  function changeCode(text: string) {
    if (isSubmitting) return;
    const nextCode = normalizeInviteCode(text);
    const isTooLong = nextCode.length > INVITE_CODE_LENGTH;
    // Cutting a long paste to size would submit a guess and use up an attempt.
    if (!isTooLong) setCode(nextCode);
    setIsMalformed(isTooLong);
    redemption.reset();
  }

  function submitCode() {
    const isWellFormed = inviteCodeInputSchema.safeParse(code).success;
    setIsMalformed(!isWellFormed);
    if (isWellFormed && !isSubmitting) redemption.mutate(code);
  }

  const serverError = redemption.error && convertToAppError(redemption.error);
  return {
    code,
    changeCode,
    submitCode,
    isSubmitting,
    error: isMalformed ? new AppError('invite_code_malformed') : serverError,
    submittedAt: redemption.submittedAt,
  };
}
