import {
  getInvoiceStatus,
  getOfficeChatId,
  getRoomChatId,
  type Invoice,
  REPAIR_STATUS_TRANSITIONS,
  type RepairStatus,
} from '@chaikha/domain';

import { type ContentTarget, getContentPath } from './content-path';
import { type Estate, listNewestRows, listRows, type Row } from './estate';

async function listMembers({ firestore, listUnitRows }: Estate): Promise<Row[]> {
  const memberships = await listUnitRows('memberships', 'joinedAt');
  return Promise.all(
    memberships.map(async (membership) => {
      const user = await firestore.doc(`users/${membership.userId}`).get();
      return { ...membership, displayName: user.get('displayName'), email: user.get('email') };
    }),
  );
}

async function loadPayments({ firestore, listUnitRows }: Estate) {
  const reports = await listUnitRows('paymentReports', 'createdAt');
  return Promise.all(
    reports.map(async (report) => {
      const slipCheck = await firestore.doc(`slipChecks/${report.id}`).get();
      const duplicateIds: string[] = slipCheck.get('duplicateOfReportIds') ?? [];
      const receipt = report.receiptId && (await firestore.doc(`receipts/${report.receiptId}`).get());
      return {
        ...report,
        pdfKey: receipt?.get('pdfKey'),
        duplicates: duplicateIds.map((id) => reports.find((otherReport) => otherReport.id === id) ?? { id }),
      };
    }),
  );
}

async function loadChats(estate: Estate) {
  const { firestore, project } = estate;
  const listMessages = async (chatId: string) =>
    (await listNewestRows(firestore.collection(`chats/${chatId}/messages`), 'createdAt')).reverse();

  const members = await listMembers(estate);
  return {
    roomMessages: await listMessages(getRoomChatId(project.id)),
    threads: await Promise.all(
      members.map(async (member) => ({ member, messages: await listMessages(getOfficeChatId(member.id)) })),
    ),
  };
}

async function loadModeration({ firestore, queryProject }: Estate) {
  const reportsByPath = new Map<string, Row[]>();
  for (const report of await listNewestRows(queryProject('contentReports'), 'createdAt')) {
    const contentPath = getContentPath(report as Row & ContentTarget);
    reportsByPath.set(contentPath, [...(reportsByPath.get(contentPath) ?? []), report]);
  }

  const reportedItems = await Promise.all(
    [...reportsByPath].map(async ([path, reports]) => ({ reports, content: (await firestore.doc(path).get()).data() })),
  );
  return {
    reportedItems: reportedItems.filter((item) => item.content),
    posts: await listNewestRows(queryProject('posts'), 'createdAt'),
  };
}

/** What each section of the office page shows, by section name. */
export const VIEWS: Record<string, (estate: Estate) => Promise<object>> = {
  payments: async (estate) => ({ reports: await loadPayments(estate) }),
  invoices: async ({ units, listUnitRows }) => ({
    units,
    invoices: (await listUnitRows('invoices', 'dueDate')).map((invoice) => ({
      ...invoice,
      status: getInvoiceStatus(invoice as Invoice, new Date()),
    })),
  }),
  homes: async (estate) => ({
    units: estate.units,
    members: await listMembers(estate),
    inviteCodes: await estate.listUnitRows('inviteCodes', 'expiresAt'),
  }),
  packages: async ({ units, listUnitRows }) => ({ units, packages: await listUnitRows('packages', 'arrivedAt') }),
  vehicles: async ({ units, listUnitRows }) => ({ units, visits: await listUnitRows('vehicleVisits', 'entryAt') }),
  news: async ({ queryProject }) => ({
    announcements: await listNewestRows(queryProject('announcements'), 'publishedAt'),
  }),
  bookings: async ({ units, queryProject, listUnitRows }) => ({
    units,
    facilities: await listRows(queryProject('facilities')),
    bookings: await listUnitRows('bookings', 'start'),
  }),
  chats: loadChats,
  moderation: loadModeration,
  repairs: async ({ listUnitRows }) => ({
    repairs: (await listUnitRows('repairRequests', 'createdAt')).map((repair) => ({
      ...repair,
      nextStatuses: REPAIR_STATUS_TRANSITIONS[repair.status as RepairStatus],
    })),
  }),
  settings: async ({ project }) => ({ ...project.data() }),
};
