import { MINUTE_MS } from '@chaikha/domain';

import { createId } from '../../support/ids';
import { createSlipJpeg } from '../../support/images';
import { writeDocument } from './documents';
import { runTrigger } from './handlers';
import type { Member } from './members';

/** Reports 1,500 baht, transferred a minute ago, with a new slip unless `slipKey` is given. */
export async function submitReport(member: Member, input: Record<string, unknown>) {
  const fullInput = {
    reportId: createId(),
    unitId: member.unitId,
    amount: 1500,
    transferAt: new Date(Date.now() - MINUTE_MS).toISOString(),
    slipKey: input.slipKey ?? (await member.uploadMedia('slip', createSlipJpeg())),
    ...input,
  };
  const { reportId } = await member.callFunction('submitPaymentReport', fullInput);
  return { id: reportId as string, path: `paymentReports/${reportId}`, input: fullInput };
}

/** Writes the office's decision and delivers its event. */
export async function decideReport(report: { path: string }, decision: object) {
  const change = await writeDocument(report.path, decision);
  await runTrigger('onPaymentReportWritten', change);
  return change;
}
