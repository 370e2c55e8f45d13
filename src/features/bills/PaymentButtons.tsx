import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { Button, ButtonRow } from '@/components';

import { usePaymentAccount } from './queries';

/** Report payment, with Pay where the project has an account. Without `invoiceId`, both cover every payable invoice. */
export function PaymentButtons({ invoiceId, isCompact }: { invoiceId?: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const account = usePaymentAccount().data;
  const params = invoiceId ? { invoiceIds: invoiceId } : {};

  return (
    <ButtonRow>
      {account && (
        <Button
          icon="qr-code-outline"
          label={t('pay.title')}
          isCompact={isCompact}
          isDisabled={!isOnline}
          onPress={() => router.navigate({ pathname: '/pay', params })}
        />
      )}
      <Button
        variant={account ? 'secondary' : 'primary'}
        label={t('bills.reportPayment')}
        isCompact={isCompact}
        isDisabled={!isOnline}
        onPress={() => router.navigate({ pathname: '/report-payment', params })}
      />
    </ButtonRow>
  );
}
