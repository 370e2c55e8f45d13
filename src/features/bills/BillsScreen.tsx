import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderOverlap, ListRow, QueryList, RowCard, SegmentedTabs, TabScreen, useTabParameter } from '@/components';
import { useHome } from '@/session';

import { BalanceCard } from './balance/BalanceCard';
import { InvoiceRow } from './invoices/InvoiceRow';
import { useInvoices, useOpenInvoices, useReceipts } from './queries';
import { ReceiptRow } from './receipts/ReceiptRow';
import { DraftLink } from './report-form/DraftLink';
import { PaymentReportsRow } from './reports/PaymentReportsRow';

const TABS = ['invoices', 'receipts'] as const;

export function BillsScreen() {
  const { t } = useTranslation();
  const home = useHome();
  const { updatedAt } = useOpenInvoices(home);
  const { selectedTab, selectTab } = useTabParameter(TABS);
  const invoicesQuery = useInvoices();
  const receiptsQuery = useReceipts({ isDisabled: selectedTab !== 'receipts' });

  const header = (
    <>
      <HeaderOverlap>
        <BalanceCard />
      </HeaderOverlap>
      <DraftLink />
      <RowCard>
        <PaymentReportsRow />
        <ListRow
          icon="bar-chart-outline"
          title={t('bills.history.title')}
          subtitle={t('bills.history.linkHint')}
          onPress={() => router.navigate('/fee-history')}
        />
      </RowCard>
      <SegmentedTabs
        options={TABS.map((tab) => ({ value: tab, label: t(`bills.${tab}.tab`) }))}
        selectedValue={selectedTab}
        onSelect={selectTab}
      />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.bills')} updatedAt={updatedAt}>
      {/* With one key, both tabs are the same list, which keeps its scroll position under the long header. */}
      {selectedTab === 'invoices' ? (
        <QueryList
          key={home.id}
          query={invoicesQuery}
          header={header}
          renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
          empty={{
            icon: 'document-text-outline',
            title: t('bills.invoices.emptyTitle'),
            message: t('bills.invoices.emptyMessage', { unit: home.unitLabel }),
          }}
        />
      ) : (
        <QueryList
          key={home.id}
          query={receiptsQuery}
          header={header}
          renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
          empty={{
            icon: 'receipt-outline',
            title: t('bills.receipts.emptyTitle'),
            message: t('bills.receipts.emptyMessage'),
          }}
        />
      )}
    </TabScreen>
  );
}
