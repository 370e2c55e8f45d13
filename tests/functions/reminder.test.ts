import './support/isolated-project';

import { DAY_MS, HOUR_MS } from '@chaikha/domain';

import { sendReminders } from '../../functions/src/notifications/reminders';
import { createMember } from './support/members';
import { createInvoice, createPackage, listNotifications } from './support/records';

const CURRENT_TIME = new Date('2027-01-12T09:00:00+07:00');

async function listEventTypes(refId: string): Promise<string[]> {
  return (await listNotifications(refId)).map((notification) => notification.eventType);
}

test.each([
  [{ dueDate: '2027-01-16' }, []],
  [{ dueDate: '2027-01-15' }, ['invoice_due_soon']],
  [{ dueDate: '2027-01-12' }, []],
  [{ dueDate: '2027-01-11' }, ['invoice_overdue']],
  [{ dueDate: '2027-01-11', status: 'overdue' }, ['invoice_overdue']],
  [{ dueDate: '2027-01-10', status: 'overdue' }, []],
  [{ dueDate: '2027-01-15', status: 'pending' }, []],
  [{ dueDate: '2027-01-11', status: 'pending' }, []],
  [{ dueDate: '2027-01-15', status: 'paid' }, []],
  [{ dueDate: '2027-01-15', paidAmount: 1500 }, []],
  [{ dueDate: '2027-01-15', isImported: true }, []],
])('on 12 January an invoice with %j gets %j', async (invoiceFields, expectedEventTypes) => {
  const invoice = await createInvoice(await createMember(), invoiceFields);

  await sendReminders(CURRENT_TIME);

  expect(await listEventTypes(invoice.id)).toEqual(expectedEventTypes);
});

test.each([
  [71, 'waiting', []],
  [72, 'waiting', ['package_uncollected']],
  [72, 'collected', []],
])('a package that is %i hours old and %s gets %j', async (ageHours, status, expectedEventTypes) => {
  const arrivedAt = new Date(CURRENT_TIME.getTime() - ageHours * HOUR_MS);
  const { id } = await createPackage(await createMember(), { arrivedAt, status });

  await sendReminders(CURRENT_TIME);

  expect(await listEventTypes(id)).toEqual(expectedEventTypes);
});

test('two runs a day for ten days send each reminder once', async () => {
  const member = await createMember();
  const startTime = new Date('2030-01-01T09:00:00+07:00');
  const invoice = await createInvoice(member, { dueDate: '2030-01-05' });
  const { id: packageId } = await createPackage(member, { arrivedAt: startTime });

  for (let runIndex = 0; runIndex < 20; runIndex += 1) {
    await sendReminders(new Date(startTime.getTime() + (runIndex * DAY_MS) / 2));
  }

  expect(await listEventTypes(invoice.id)).toEqual(['invoice_due_soon', 'invoice_overdue']);
  expect(await listEventTypes(packageId)).toEqual(['package_uncollected']);
});
