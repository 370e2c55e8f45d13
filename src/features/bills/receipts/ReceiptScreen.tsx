import { convertToSatang, type Receipt } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getErrorReason } from '@/api';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  IconTile,
  LabeledValue,
  Notice,
  QueryContent,
  RowCard,
  StatusChip,
} from '@/components';
import { useDateFormatter } from '@/i18n';
import { formatHomeName, HomeDetailScreen, useHome } from '@/session';

import { AmountCard } from '../AmountCard';
import { useReceipt } from '../queries';
import { useReceiptExport } from './useReceiptExport';

function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const home = useHome();
  const { formatFullDate } = useDateFormatter();
  const receiptExport = useReceiptExport(receipt);

  const getButtonProps = (action: 'view' | 'share' | 'save') => ({
    label: t(`bills.receipt.${action}`),
    isLoading: receiptExport.isPending && receiptExport.variables === action,
    onPress: () => receiptExport.mutate(action),
  });

  return (
    <>
      <AmountCard
        chip={<StatusChip label={t('bills.invoices.status.paid')} tone="success" />}
        satang={convertToSatang(receipt.amount)}
        caption={formatFullDate(receipt.issuedAt)}
        trailing={<IconTile icon="receipt-outline" tone="success" size={64} />}
      />
      <RowCard>
        <LabeledValue label={t('bills.receipt.number')} value={receipt.number} />
        <LabeledValue label={t('bills.receipt.home')} value={formatHomeName(home)} />
      </RowCard>
      {getErrorReason(receiptExport.error) === 'not_found' ? (
        <Notice tone="error" message={t('bills.receipt.missing')} />
      ) : (
        <ErrorNotice error={receiptExport.error} />
      )}
      <Button icon="document-text-outline" {...getButtonProps('view')} />
      <ButtonRow>
        <Button variant="secondary" icon="share-outline" {...getButtonProps('share')} />
        <Button variant="secondary" icon="download-outline" {...getButtonProps('save')} />
      </ButtonRow>
    </>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation();
  const query = useReceipt(useLocalSearchParams<{ receiptId: string }>().receiptId);
  return (
    <HomeDetailScreen title={t('bills.receipt.title')} updatedAt={query.updatedAt}>
      <QueryContent query={query}>{(receipt) => <ReceiptDetails receipt={receipt} />}</QueryContent>
    </HomeDetailScreen>
  );
}
