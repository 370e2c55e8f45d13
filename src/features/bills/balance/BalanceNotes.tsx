import { type Balance, formatBaht, getBangkokTime } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';
import { useDateFormatter } from '@/i18n';
import type { ColorName } from '@/theme';

/** The lines under a balance: what is overdue or due next, and what awaits verification. */
export function BalanceNotes({ balance, color }: { balance: Balance; color?: ColorName }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const [oldestInvoice] = balance.payableInvoices;
  const notes: { text: string; color: ColorName }[] = [];

  if (balance.outstandingSatang === 0) notes.push({ text: t('bills.balance.settled'), color: 'success' });
  if (oldestInvoice) {
    const values = {
      date: formatShortDate(getBangkokTime(oldestInvoice.dueDate)),
      amount: formatBaht(balance.overdueSatang),
    };
    const overdueKey = balance.overdueInvoices.length === 1 ? 'overdueSince' : 'overdueTotal';
    notes.push(
      balance.overdueSatang > 0
        ? { text: t(`bills.balance.${overdueKey}`, values), color: 'error' }
        : { text: t('bills.balance.nextDue', values), color: 'muted' },
    );
  }
  if (balance.pendingSatang > 0) {
    notes.push({ text: t('bills.balance.pending', { amount: formatBaht(balance.pendingSatang) }), color: 'link' });
  }

  return notes.map((note) => (
    <AppText key={note.text} variant="caption" color={color ?? note.color}>
      {note.text}
    </AppText>
  ));
}
