import { formatBangkokTime } from '@chaikha/domain';

import { defineGradient, renderJpeg, repeatElement } from './render';

interface VehiclePhoto {
  plate: string;
  color: string;
  entryAt: number;
}

/** Draws a car as the gate camera sees it. */
export function drawVehicle({ plate, color, entryAt }: VehiclePhoto): Promise<Buffer> {
  const rightHalf = `
    <rect x="700" y="318" width="66" height="40" rx="16" fill="${color}"/>
    <path d="M610 424 l108 -16 q8 40 -18 50 l-78 6Z" fill="#FFF7D6"/>
    <rect x="646" y="520" width="58" height="18" rx="9" fill="#20262F"/>`;

  return renderJpeg(`
    ${defineGradient('sky', '#BFDDF5', '#EDF5FA')}${defineGradient('road', '#9AA3AE', '#66707D')}
    ${defineGradient('glass', '#22344C', '#5B7A9B')}
    <rect width="960" height="720" fill="url(#sky)"/>
    ${repeatElement(9, (index) => `<circle cx="${index * 122}" cy="${270 - (index % 3) * 26}" r="${92 + (index % 2) * 16}" fill="${index % 2 ? '#5F9E6E' : '#79B383'}"/>`)}
    <rect y="300" width="960" height="420" fill="#DAD8CE"/>
    <path d="M250 300 h460 l320 420 h-1100Z" fill="url(#road)"/>
    <g transform="rotate(-86 880 420)">
      <rect x="880" y="408" width="380" height="24" rx="12" fill="#fff"/>
      ${repeatElement(4, (index) => `<rect x="${930 + index * 84}" y="408" width="42" height="24" fill="#D6382F"/>`)}
    </g>
    <rect x="846" y="396" width="72" height="180" rx="12" fill="#F2B705"/>
    <ellipse cx="480" cy="622" rx="290" ry="26" fill="#10151D" opacity=".6" filter="url(#blur)"/>
    <g fill="#171B22"><rect x="240" y="520" width="92" height="110" rx="22"/><rect x="628" y="520" width="92" height="110" rx="22"/></g>
    <path d="M226 420 q4 -44 48 -66 l52 -126 q12 -28 46 -28 h216 q34 0 46 28 l52 126 q44 22 48 66 v126 q0 34 -34 34 h-440 q-34 0 -34 -34Z" fill="${color}"/>
    <path d="M304 346 l42 -104 q8 -18 30 -18 h208 q22 0 30 18 l42 104Z" fill="url(#glass)"/>
    <path d="M420 224 h60 l-70 122 h-60Z" fill="#fff" opacity=".14"/>
    <path d="M290 372 q190 -20 380 0 l24 22 q-214 -14 -428 0Z" fill="#fff" opacity=".2"/>
    <rect x="370" y="422" width="220" height="46" rx="18" fill="#20262F"/>
    <rect x="240" y="566" width="480" height="16" rx="8" fill="#171B22"/>
    ${rightHalf}<g transform="translate(960 0) scale(-1 1)">${rightHalf}</g>
    <rect x="376" y="482" width="208" height="80" rx="8" fill="#fff" stroke="#1B2230" stroke-width="4"/>
    <g text-anchor="middle" font-weight="600" fill="#1B2230">
      <text x="480" y="527" font-size="42">${plate}</text>
      <text x="480" y="551" font-size="17">กรุงเทพมหานคร</text>
    </g>
    <rect y="668" width="960" height="52" fill="#0D1320" opacity=".7"/>
    <g font-size="24" fill="#fff">
      <text x="24" y="702">GATE 1 · ENTRY</text>
      <text x="936" y="702" text-anchor="end">${formatBangkokTime(entryAt, 'en', 'YYYY-MM-DD HH:mm')}</text>
    </g>`);
}
