import { calculateRemainingSatang, formatBaht, type Invoice } from '@chaikha/domain';

import { AppText, ChoiceRow, RowCard } from '@/components';
import { useDateFormatter } from '@/i18n';

interface InvoiceChecklistProps {
  invoices: readonly Invoice[];
  selectedIds: readonly string[];
  getSubtitle?(invoice: Invoice): string | undefined;
  onChange(selectedIds: string[]): void;
}

export function InvoiceChecklist({ invoices, selectedIds, getSubtitle, onChange }: InvoiceChecklistProps) {
  const { formatPeriod } = useDateFormatter();
  return (
    <RowCard>
      {invoices.map((invoice) => {
        const isChecked = selectedIds.includes(invoice.id);
        return (
          <ChoiceRow
            key={invoice.id}
            role="checkbox"
            title={formatPeriod(invoice.period)}
            subtitle={getSubtitle?.(invoice)}
            accessory={<AppText variant="bodyStrong">{formatBaht(calculateRemainingSatang(invoice))}</AppText>}
            isChecked={isChecked}
            onPress={() =>
              onChange(isChecked ? selectedIds.filter((id) => id !== invoice.id) : [...selectedIds, invoice.id])
            }
          />
        );
      })}
    </RowCard>
  );
}
