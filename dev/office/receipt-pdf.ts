import { convertToSatang, formatBaht, formatFullDate, formatPeriod, type Project } from '@chaikha/domain';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

import { FONT_PATHS } from './fonts';

export interface ReceiptContent {
  number: string;
  project: Pick<Project, 'name' | 'paymentAccount'>;
  unitLabel: string;
  /** In baht. */
  amount: number;
  issuedAt: Date;
  paymentMethod: 'transfer' | 'cash';
  periods: string[];
}

const COLORS = { navy: '#0A2A5E', onNavy: '#C5D8F7', text: '#1B2230', muted: '#5D6675', line: '#E4E8EF' };
const PAYMENT_METHOD_LABELS = { transfer: 'โอนเงินผ่านธนาคาร / Bank transfer', cash: 'เงินสด / Cash' };
const MARGIN = 36;
const HEADER_HEIGHT = 124;
const VALUE_COLUMN_X = 176;

/**
 * pdfkit has no Thai shaper, so it draws a tone mark through the ring of a following SARA AM (น้ำ). This applies the
 * shaper's step: SARA AM becomes NIKHAHIT before the tone mark and SARA AA after it.
 */
function decomposeSaraAm(text: string): string {
  return text.replace(/([\u0e48-\u0e4b]?)\u0e33/g, '\u0e4d$1\u0e32');
}

function describePeriods(periods: string[]): string {
  return [...new Set(periods)]
    .map((period) => `${formatPeriod(period, 'th')} / ${formatPeriod(period, 'en')}`)
    .join('\n');
}

export function renderReceiptPdf(receipt: ReceiptContent): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A5', margin: MARGIN, info: { Title: `Receipt ${receipt.number}` } });
  const contentWidth = pdf.page.width - 2 * MARGIN;

  function drawText(text: string, x: number, y: number, options?: PDFKit.Mixins.TextOptions) {
    pdf.text(decomposeSaraAm(text), x, y, options);
  }

  function drawRow(label: string, value: string) {
    const top = pdf.y + 10;
    pdf.font(FONT_PATHS.body).fontSize(10).fillColor(COLORS.muted);
    drawText(label, MARGIN, top);
    pdf.font(FONT_PATHS.strong).fillColor(COLORS.text);
    drawText(value, VALUE_COLUMN_X, top, { align: 'right' });
    pdf.y += 10;
    pdf.rect(MARGIN, pdf.y, contentWidth, 0.75).fill(COLORS.line);
  }

  pdf.rect(0, 0, pdf.page.width, HEADER_HEIGHT).fill(COLORS.navy);
  pdf.font(FONT_PATHS.heading).fontSize(22).fillColor('white');
  drawText('ใบเสร็จรับเงิน / Receipt', MARGIN, 34);
  pdf.font(FONT_PATHS.body).fontSize(11).fillColor(COLORS.onNavy);
  drawText(receipt.project.paymentAccount?.payeeName ?? receipt.project.name, MARGIN, pdf.y + 2);

  pdf.y = HEADER_HEIGHT + 16;
  drawRow('เลขที่ / Number', receipt.number);
  drawRow('วันที่ / Date', `${formatFullDate(receipt.issuedAt, 'th')} / ${formatFullDate(receipt.issuedAt, 'en')}`);
  drawRow('โครงการ / Project', receipt.project.name);
  drawRow('บ้านเลขที่ / Home', receipt.unitLabel);
  drawRow('ชำระโดย / Paid by', PAYMENT_METHOD_LABELS[receipt.paymentMethod]);
  if (receipt.periods.length > 0) drawRow('ประจำงวด / Period', describePeriods(receipt.periods));

  pdf.font(FONT_PATHS.body).fontSize(10).fillColor(COLORS.muted);
  drawText('จำนวนเงินที่ได้รับ / Amount received', MARGIN, pdf.y + 24, { align: 'right' });
  pdf.font(FONT_PATHS.heading).fontSize(28).fillColor(COLORS.navy);
  drawText(formatBaht(convertToSatang(receipt.amount)), MARGIN, pdf.y, { align: 'right' });

  pdf.font(FONT_PATHS.body).fontSize(9).fillColor(COLORS.muted);
  drawText(
    'ขอบคุณที่ชำระค่าส่วนกลางและค่าน้ำประปา โปรดเก็บใบเสร็จนี้ไว้เป็นหลักฐาน\nThank you. Please keep this receipt as proof of payment.',
    MARGIN,
    pdf.y + 48,
    { align: 'center' },
  );

  pdf.end();
  return buffer(pdf);
}
