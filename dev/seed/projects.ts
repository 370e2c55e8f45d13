import type { Office } from '../office/connect';
import { DEMO_INVITE_CODES } from './accounts';
import { getTimeOnDay } from './clock';

export const CONDOMINIUM_ID = 'suan-rim-nam';
export const VILLAGE_ID = 'baan-lamduan';
const UNSUPPORTED_PROJECT_ID = 'riverside-court';

export const UNITS = {
  maliCondominium: { id: 'a-1203', projectId: CONDOMINIUM_ID, label: 'A-1203' },
  maliHouse: { id: '88-14', projectId: VILLAGE_ID, label: '88/14', paymentReference: '880014' },
  niran: { id: 'b-0407', projectId: CONDOMINIUM_ID, label: 'B-0407' },
  fon: { id: 'a-0815', projectId: CONDOMINIUM_ID, label: 'A-0815' },
  emma: { id: 'b-1502', projectId: CONDOMINIUM_ID, label: 'B-1502' },
  somchai: { id: '88-21', projectId: VILLAGE_ID, label: '88/21', paymentReference: '880021' },
  vacant: { id: 'a-0906', projectId: CONDOMINIUM_ID, label: 'A-0906' },
  unsupported: { id: 'r-101', projectId: UNSUPPORTED_PROJECT_ID, label: 'R-101' },
};

export const CONDOMINIUM_PAYEE_NAME = 'Suan Rim Nam Juristic Person';

// Every payee id and account number is all zeros, which no bank issues, so no demo QR can receive money.
export async function seedProjects(office: Office): Promise<void> {
  // In sequence: the office page opens on the oldest project.
  await office.createProject({
    id: CONDOMINIUM_ID,
    name: 'Suan Rim Nam',
    isRepairEnabled: true,
    paymentAccount: {
      payeeName: CONDOMINIUM_PAYEE_NAME,
      bankName: 'Demo Bank',
      accountNumber: '000-0-00000-0',
      promptPay: { type: 'tax_id', id: '0000000000000' },
    },
    emergencyContacts: [
      { label: 'Management office', phone: '02-123-4567 ต่อ 12' },
      { label: 'Security, 24 hours', phone: '02-123-4567 ต่อ 10' },
      { label: 'Police', phone: '191' },
      { label: 'Ambulance', phone: '1669' },
      { label: 'Fire', phone: '199' },
    ],
  });
  await office.createProject({
    id: VILLAGE_ID,
    name: 'Baan Lamduan Village',
    isRepairEnabled: false,
    paymentAccount: {
      payeeName: 'นิติบุคคลหมู่บ้านจัดสรร บ้านลำดวน',
      promptPay: { type: 'biller', id: '000000000000000' },
    },
    emergencyContacts: [
      { label: 'สำนักงานนิติบุคคล', phone: '02-123-4567 ต่อ 12' },
      { label: 'เหตุด่วนเหตุร้าย', phone: '191' },
      { label: 'เจ็บป่วยฉุกเฉิน', phone: '1669' },
    ],
  });
  await office.createProject({ id: UNSUPPORTED_PROJECT_ID, name: 'Riverside Court', enabled: false });

  await Promise.all([
    ...Object.values(UNITS).map(office.createUnit),
    office.issueInviteCode({ code: DEMO_INVITE_CODES.unused, unitId: UNITS.vacant.id }),
    office.issueInviteCode({
      code: DEMO_INVITE_CODES.expired,
      unitId: UNITS.vacant.id,
      expiresAt: getTimeOnDay(-3, '24:00'),
    }),
    office.issueInviteCode({ code: DEMO_INVITE_CODES.unsupported, unitId: UNITS.unsupported.id }),
  ]);
}
