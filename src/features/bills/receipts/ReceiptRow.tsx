import type { Receipt } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '@/components';
import { useDateFormatter } from '@/i18n';

import { AmountColumn } from '../AmountColumn';
import { useReceipt } from '../queries';

function openReceipt(receiptId: string) {
  router.navigate({ pathname: '/receipts/[receiptId]', params: { receiptId } });
}

export function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const { formatFullDate } = useDateFormatter();
  return (
    <ListRow
      icon="receipt-outline"
      tone="success"
      title={formatFullDate(receipt.issuedAt)}
      subtitle={receipt.number}
      accessory={<AmountColumn baht={receipt.amount} />}
      onPress={() => openReceipt(receipt.id)}
    />
  );
}

/** The card that leads from an invoice or a payment report to its receipt. */
export function ReceiptLink({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const receipt = useReceipt(receiptId).data;
  return (
    <RowCard>
      <ListRow
        icon="receipt-outline"
        tone="success"
        title={t('bills.receipt.open')}
        subtitle={receipt?.number}
        onPress={() => openReceipt(receiptId)}
      />
    </RowCard>
  );
}
