import type { Balance, PaymentAccount } from '@chaikha/domain';

import { type QueryResult, useIsOnline } from '@/api';
import { useHome } from '@/session';

import { useBalance, usePaymentAccount, useUnit, useUnresolvedRejections } from '../queries';
import type { Rejection } from '../reports/rejections';
import { parsePromptPayPayee, type PromptPayPayee } from './promptpay';

export interface PaymentDetails {
  balance: Balance;
  rejections: Rejection[];
  account: PaymentAccount | null;
  /** Null when the account has no usable PromptPay id. */
  payee: PromptPayPayee | null;
}

/** Has `data` only while every part is the server's current result: a cached amount or payee may be wrong. */
export function usePaymentDetails(): QueryResult<PaymentDetails> {
  const isOnline = useIsOnline();
  const balance = useBalance(useHome());
  const rejections = useUnresolvedRejections();
  const account = usePaymentAccount();
  const unit = useUnit();

  const promptPay = account.data?.promptPay;
  const queries = [balance, rejections, account, ...(promptPay?.type === 'biller' ? [unit] : [])];
  const failedQueries = queries.filter(({ error }) => error);
  const isLive = isOnline && queries.every((query) => query.isLive);
  const payee = promptPay ? parsePromptPayPayee(promptPay, unit.data?.paymentReference) : null;

  return {
    data:
      isLive && balance.data && rejections.data && account.data !== undefined
        ? { balance: balance.data, rejections: rejections.data, account: account.data, payee }
        : undefined,
    error: failedQueries[0]?.error ?? null,
    isLive,
    updatedAt: balance.updatedAt,
    retry: () => failedQueries.forEach(({ retry }) => retry()),
  };
}
