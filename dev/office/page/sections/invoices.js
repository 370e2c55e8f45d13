import { runAction } from '../api.js';
import { createCard, createRow } from '../components.js';
import { createAmountField, createUnitField } from '../fields.js';
import { formatBaht, formatDateKey, formatPeriod, getDateKey } from '../format.js';
import { createFormButton } from '../forms.js';

const DEFAULT_ITEMS = [
  { desc: 'Common-area fee', amount: 1200 },
  { desc: 'Water', amount: 300 },
];

/** Returns the fields for `items` and one more item, and the function that reads them back. */
function createItemFields(items) {
  const rows = [...items, {}];
  const fields = rows.flatMap(({ desc, amount }, index) => {
    const itemField = { isHalfWidth: true, required: index === 0 };
    return [
      { ...itemField, name: `desc${index}`, label: `Item ${index + 1}`, value: desc },
      {
        ...itemField,
        name: `amount${index}`,
        label: `Amount ${index + 1} (฿)`,
        value: amount,
        type: 'number',
        step: 0.01,
      },
    ];
  });

  function readItems(values) {
    const enteredItems = rows
      .map((_, index) => ({ desc: values[`desc${index}`], amount: values[`amount${index}`] }))
      .filter((item) => item.desc || item.amount);
    if (enteredItems.some((item) => !item.desc || item.amount === undefined))
      throw new Error('Each item needs a name and an amount.');
    return enteredItems;
  }
  return { fields, readItems };
}

function createIssueButton(units) {
  const { fields, readItems } = createItemFields(DEFAULT_ITEMS);
  return createFormButton({
    label: 'Issue invoice',
    variant: 'primary',
    fields: [
      createUnitField(units),
      { name: 'period', label: 'Period', type: 'month', value: getDateKey(0).slice(0, 7), isHalfWidth: true },
      { name: 'dueDate', label: 'Due date', type: 'date', value: getDateKey(14), isHalfWidth: true },
      ...fields,
    ],
    onSubmit: (values) =>
      runAction('issueInvoice', { ...values, items: readItems(values) }).then(() => 'Invoice issued.'),
  });
}

function createInvoiceActions({ id: invoiceId, unitLabel, period, items, dueDate, total, paidAmount }) {
  const subject = `${unitLabel}, ${formatPeriod(period)}`;
  const { fields, readItems } = createItemFields(items);
  return [
    createFormButton({
      label: 'Record cash',
      title: `Cash for ${subject}`,
      fields: [createAmountField('amount', 'Amount received (฿)', (total - paidAmount).toFixed(2))],
      onSubmit: (values) =>
        runAction('recordCashPayment', { invoiceId, ...values }).then(() => 'Cash recorded and receipt issued.'),
    }),
    createFormButton({
      label: 'Edit',
      title: `Edit ${subject}`,
      submitLabel: 'Save',
      fields: [{ name: 'dueDate', label: 'Due date', type: 'date', value: dueDate }, ...fields],
      onSubmit: (values) =>
        runAction('editInvoice', { invoiceId, ...values, items: readItems(values) }).then(() => 'Invoice saved.'),
    }),
    createFormButton({
      label: 'Delete',
      variant: 'danger',
      title: `Delete ${subject}?`,
      description: 'The invoice disappears from the residents’ bills and balance.',
      onSubmit: () => runAction('deleteInvoice', { invoiceId }).then(() => 'Invoice deleted.'),
    }),
  ];
}

function createInvoiceRow(invoice) {
  const isOpen = invoice.status !== 'paid';
  const paidText = isOpen && invoice.paidAmount > 0 ? ` · ${formatBaht(invoice.paidAmount)} paid` : '';
  return createRow({
    title: `${invoice.unitLabel} · ${formatBaht(invoice.total)}`,
    status: invoice.status,
    caption: `${formatPeriod(invoice.period)} · due ${formatDateKey(invoice.dueDate)}${paidText}`,
    actions: isOpen ? createInvoiceActions(invoice) : [],
  });
}

export function renderInvoices({ units, invoices }) {
  return [
    createCard({
      title: 'Open',
      actions: [createIssueButton(units)],
      rows: invoices.filter((invoice) => invoice.status !== 'paid').map(createInvoiceRow),
      emptyText: 'No invoice is open.',
    }),
    createCard({
      title: 'Paid',
      rows: invoices.filter((invoice) => invoice.status === 'paid').map(createInvoiceRow),
      emptyText: 'No paid invoices yet.',
    }),
  ];
}
