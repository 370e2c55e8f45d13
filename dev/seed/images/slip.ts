import { convertToSatang, formatAmount, formatBangkokTime } from '@chaikha/domain';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { defineGradient, renderJpeg } from './render';

const SLIP_SIZE = { width: 720, height: 1040 };
const BLUR_SIGMA = 7;

interface Slip {
  payerName: string;
  payeeName: string;
  /** In baht. */
  amount: number;
  transferAt: number;
  isBlurred: boolean;
}

function drawParty(label: string, name: string, y: number): string {
  return `<text x="56" y="${y}" font-size="24" fill="#5D6675">${label}</text>
    <text x="56" y="${y + 44}" font-size="32" font-weight="600">${name}</text>
    <text x="56" y="${y + 82}" font-size="24" fill="#5D6675">Demo Bank · 000-0-00000-0</text>
    <rect x="56" y="${y + 112}" width="608" height="2" fill="#E4E8EF"/>`;
}

/** Draws a transfer slip of a bank that does not exist. */
export async function drawSlip({ payerName, payeeName, amount, transferAt, isBlurred }: Slip): Promise<Buffer> {
  const reference = `DEMO${formatBangkokTime(transferAt, 'en', 'YYYYMMDDHHmm')}`;
  const qrCode = await QRCode.toString(reference, { type: 'svg', margin: 0, width: 160 });

  const slip = await renderJpeg(
    `${defineGradient('header', '#2FA36B', '#1B8455')}
    <rect width="720" height="1040" fill="#fff"/>
    <rect width="720" height="220" fill="url(#header)"/>
    <circle cx="104" cy="110" r="48" fill="#fff"/>
    <path d="M82 110 l16 17 l29 -33" fill="none" stroke="#1B8455" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>
    <text x="180" y="106" font-family="Prompt" font-weight="600" font-size="44" fill="#fff">โอนเงินสำเร็จ</text>
    <text x="180" y="150" font-size="28" fill="#fff">${formatBangkokTime(transferAt, 'th', 'D MMM YYYY HH:mm')} น.</text>
    <g fill="#1B2230">
      ${drawParty('จาก', payerName, 288)}${drawParty('ไปยัง', payeeName, 458)}
      <text x="56" y="632" font-size="24" fill="#5D6675">จำนวนเงิน</text>
      <text x="56" y="704" font-family="Prompt" font-weight="600" font-size="60">${formatAmount(convertToSatang(amount))} บาท</text>
      <text x="56" y="836" font-size="24" fill="#5D6675">เลขที่รายการ</text>
      <text x="56" y="878" font-size="28">${reference}</text>
    </g>
    <g transform="translate(504 770)">${qrCode}</g>
    <rect y="976" width="720" height="64" fill="#E8F9EE"/>
    <text x="360" y="1016" text-anchor="middle" font-size="22" fill="#1B8455">Sample slip. No money was transferred.</text>`,
    SLIP_SIZE,
  );
  return isBlurred ? sharp(slip).blur(BLUR_SIGMA).toBuffer() : slip;
}
