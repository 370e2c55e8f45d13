import { getMediaUrl, runAction } from '../api.js';
import { createCard, createElement, createMediaLink, createPhotos, createRow, createText } from '../components.js';
import { createAmountField } from '../fields.js';
import { formatBaht, formatPeriod, formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

function describeReport(report) {
  return {
    title: `${report.unitLabel} · ${formatBaht(report.amount)}`,
    status: report.status,
    caption: `${(report.periods ?? []).map(formatPeriod).join(', ')} · transferred ${formatTime(report.transferAt)}`,
  };
}

function createDuplicateNotice({ duplicates }) {
  const matches = duplicates.map((report) =>
    report.unitLabel ? `${report.unitLabel}, ${formatBaht(report.amount)} (${report.status})` : `report ${report.id}`,
  );
  const text = `Possible duplicate: this slip matches ${matches.join('; ')}. This is only a hint.`;
  return matches.length > 0 && createElement('p', { className: 'notice warning' }, text);
}

function createSubmittedRow(report) {
  const reportId = report.id;
  const slip = createElement('img', { className: 'slip', src: getMediaUrl(report.slipKey), alt: 'Transfer slip' });
  return createRow({
    ...describeReport(report),
    leading: createMediaLink(report.slipKey, slip),
    details: [
      createText('A slip is not proof of payment. Find the transfer on the bank statement before you approve it.'),
      createDuplicateNotice(report),
    ],
    actions: [
      createFormButton({
        label: 'Reject',
        variant: 'danger',
        title: `Reject the report from ${report.unitLabel}`,
        fields: [{ name: 'rejectReason', label: 'Reason, shown to the resident', rows: 3 }],
        onSubmit: (values) => runAction('rejectPaymentReport', { reportId, ...values }).then(() => 'Report rejected.'),
      }),
      createFormButton({
        label: 'Approve',
        variant: 'primary',
        title: `Approve the report from ${report.unitLabel}`,
        description: 'This issues a receipt and cannot be undone.',
        fields: [createAmountField('approvedAmount', 'Amount received (฿)', report.amount)],
        onSubmit: (values) =>
          runAction('approvePaymentReport', { reportId, ...values }).then(() => 'Report approved and receipt issued.'),
      }),
    ],
  });
}

function createDecidedRow(report) {
  const hasOtherAmount = report.approvedAmount && report.approvedAmount !== report.amount;
  return createRow({
    ...describeReport(report),
    leading: createPhotos([report.slipKey]),
    details: [createText(hasOtherAmount ? `${formatBaht(report.approvedAmount)} received` : report.rejectReason)],
    actions: [report.pdfKey && createMediaLink(report.pdfKey, 'Receipt', 'button')],
  });
}

export function renderPayments({ reports }) {
  return [
    createCard({
      title: 'To verify',
      rows: reports.filter((report) => report.status === 'submitted').map(createSubmittedRow),
      emptyText: 'No slips are waiting. A report appears here when a resident submits one.',
    }),
    createCard({
      title: 'Decided',
      rows: reports.filter((report) => report.status !== 'submitted').map(createDecidedRow),
      emptyText: 'No decisions yet.',
    }),
  ];
}
