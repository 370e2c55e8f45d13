import { defineGradient, renderJpeg, repeatElement } from './render';

export function drawCorridor(): Promise<Buffer> {
  const leftDoors = `<path d="M90 190 l130 44 v346 l-130 82Z" fill="#8A5F3C"/><circle cx="198" cy="420" r="8" fill="#F0D48A"/>
    <path d="M280 254 l56 18 v234 l-56 36Z" fill="#7B5434"/>`;
  return renderJpeg(`
    ${defineGradient('floor', '#A39A8C', '#CFC6B6')}
    <rect width="960" height="720" fill="#E4DCCD"/>
    <path d="M0 0 h960 l-380 220 h-200Z" fill="#F4F0E8"/>
    <path d="M0 720 h960 l-380 -242 h-200Z" fill="url(#floor)"/>
    <rect x="380" y="220" width="200" height="258" fill="#CDC3B1"/>
    <rect x="428" y="270" width="104" height="130" rx="4" fill="#BFE0F5" stroke="#fff" stroke-width="8"/>
    ${leftDoors}<g transform="translate(960 0) scale(-1 1)">${leftDoors}</g>
    <ellipse cx="480" cy="180" rx="84" ry="24" fill="#FFE58A" filter="url(#blur)"/>
    <ellipse cx="480" cy="176" rx="46" ry="12" fill="#fff"/>
    <ellipse cx="480" cy="78" rx="104" ry="32" fill="#8D8A84"/><ellipse cx="480" cy="84" rx="90" ry="25" fill="#B5B1A8"/>`);
}

export function drawLeakingTap(): Promise<Buffer> {
  return renderJpeg(`
    ${defineGradient('steel', '#DDE3EA', '#8E9AA9')}${defineGradient('basin', '#7F8B9A', '#C3CCD7')}
    <pattern id="tiles" width="160" height="80" patternUnits="userSpaceOnUse">
      <rect width="160" height="80" fill="#fff"/><rect x="3" y="3" width="154" height="74" rx="6" fill="#CFE8E4"/>
    </pattern>
    <rect width="960" height="720" fill="url(#tiles)"/>
    <rect y="480" width="960" height="240" fill="#EFE9DF"/>
    <path d="M190 540 h580 l70 150 h-720Z" fill="url(#basin)" stroke="#E6EBF0" stroke-width="14" stroke-linejoin="round"/>
    <ellipse cx="420" cy="636" rx="110" ry="22" fill="#8FCBF5"/><ellipse cx="420" cy="636" rx="52" ry="9" fill="none" stroke="#fff" stroke-width="4"/>
    <path d="M620 500 v-260 a100 100 0 0 0 -200 0 v40" fill="none" stroke="url(#steel)" stroke-width="50"/>
    <path d="M608 420 v-180 a88 88 0 0 0 -100 -87" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" opacity=".7"/>
    <rect x="388" y="272" width="64" height="30" rx="8" fill="#7F8B9A"/>
    <rect x="646" y="440" width="96" height="20" rx="10" fill="#8E9AA9" transform="rotate(-24 646 450)"/>
    <rect x="580" y="424" width="80" height="90" rx="14" fill="url(#steel)"/>
    ${repeatElement(3, (index) => `<path d="M420 ${318 + index * 92} c-34 46 -18 62 0 62 s34 -16 0 -62Z" fill="#3D9BE9"/>`)}`);
}

export function drawSunset(): Promise<Buffer> {
  function drawTower(index: number): string {
    const height = 70 + ((index * 67) % 150);
    const x = index * 62 + (index > 6 ? 170 : -10);
    const drawWindow = (row: number) =>
      `<rect x="${x + 12 + ((row + index) % 3) * 12}" y="${474 - height + row * 26}" width="8" height="11" fill="#FFD66B"/>`;
    return `<rect x="${x}" y="${460 - height}" width="56" height="${height}" fill="${index % 2 ? '#3B2F63' : '#2B2550'}"/>
      ${repeatElement(Math.floor(height / 30), drawWindow)}`;
  }

  return renderJpeg(`
    ${defineGradient('sky', '#4B4A9B', '#E2718A', '#FFC978')}${defineGradient('river', '#F09A72', '#6B4C8F', '#262457')}
    <rect width="960" height="460" fill="url(#sky)"/>
    <circle cx="510" cy="400" r="120" fill="#FFE9A8" opacity=".6" filter="url(#blur)"/><circle cx="510" cy="400" r="76" fill="#FFF1C2"/>
    <g fill="#FFD3C2" opacity=".45"><rect x="110" y="130" width="260" height="20" rx="10"/><rect x="620" y="180" width="220" height="18" rx="9"/></g>
    ${repeatElement(13, drawTower)}
    <rect y="460" width="960" height="260" fill="url(#river)"/>
    ${repeatElement(7, (index) => `<rect x="${420 + index * 10}" y="${474 + index * 28}" width="${180 - index * 20}" height="8" rx="4" fill="#FFE9A8" opacity="${0.85 - index * 0.1}"/>`)}
    <path d="M150 590 h190 l40 -26 q-14 52 -64 52 h-130 q-26 0 -36 -26Z M200 556 h100 v10 h-8 v24 h-6 v-24 h-72 v24 h-6 v-24 h-8Z" fill="#1B183F"/>`);
}

export function drawPlants(): Promise<Buffer> {
  function drawPlant(index: number): string {
    const drawLeaf = (leafIndex: number) =>
      `<path d="M0 0 q-52 -130 0 -${230 + (index % 2) * 70} q52 130 0 ${230 + (index % 2) * 70}Z" transform="rotate(${(leafIndex - 3) * 15})" fill="${leafIndex % 2 ? '#3E8E5A' : '#62B276'}"/>`;
    return `<g transform="translate(${210 + index * 270} 470)">
      <ellipse cy="146" rx="90" ry="12" fill="#4A3B2A" opacity=".5" filter="url(#blur)"/>
      ${repeatElement(7, drawLeaf)}
      <path d="M-76 0 h152 l-22 146 h-108Z" fill="#C9683F"/><rect x="-86" y="-14" width="172" height="36" rx="8" fill="#DB7C51"/>
    </g>`;
  }

  return renderJpeg(`
    <rect width="960" height="720" fill="#E9DFCB"/>
    ${repeatElement(12, (index) => `<rect x="${index * 80 + 4}" width="72" height="560" fill="#F8F2E5"/>`)}
    <rect y="560" width="960" height="160" fill="#CBBBA0"/>
    ${repeatElement(3, drawPlant)}`);
}
