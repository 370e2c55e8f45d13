import { defineGradient, renderJpeg, repeatElement } from './render';

const CARDBOARD_COLORS = { top: '#E0B986', left: '#B4824A', right: '#CE9C5F', tape: '#F1DDB6' };

const BOX_STYLES = {
  brown: { ...CARDBOARD_COLORS, height: 250 },
  flat: { ...CARDBOARD_COLORS, tape: '#F26B21', height: 170 },
  tall: { ...CARDBOARD_COLORS, tape: '#D6382F', height: 320 },
  white: { top: '#FBF8F1', left: '#D3CBB9', right: '#EBE4D4', tape: '#D6382F', height: 230 },
};

export type BoxStyle = keyof typeof BOX_STYLES;

/** Draws a box on the office counter, with a shipping label when `unitLabel` is given. */
export function drawPackage(boxStyle: BoxStyle, unitLabel?: string): Promise<Buffer> {
  const { top, left, right, tape, height } = BOX_STYLES[boxStyle];
  const baseY = 500 + height / 3;
  const cornerY = baseY - height;
  const shippingLabel = `<g transform="translate(520 ${cornerY + height / 2 - 70}) skewY(-21.4)">
    <rect width="160" height="108" rx="6" fill="#fff"/>
    <text x="14" y="42" font-family="Prompt" font-weight="600" font-size="34" fill="#1B2230">${unitLabel}</text>
    ${repeatElement(19, (index) => `<rect x="${14 + index * 7}" y="58" width="${2 + ((index * index) % 4)}" height="36" fill="#1B2230"/>`)}
  </g>`;

  return renderJpeg(`
    ${defineGradient('wall', '#E9EFF6', '#D3DDE9')}${defineGradient('counter', '#B9C5D4', '#D5DDE7')}
    <rect width="960" height="720" fill="url(#wall)"/>
    <rect y="410" width="960" height="310" fill="url(#counter)"/>
    <path d="M230 ${baseY - 80} L480 ${baseY + 16} L790 ${baseY - 90} L540 ${baseY - 170}Z" fill="#33415A" opacity=".4" filter="url(#blur)"/>
    <path d="M480 ${cornerY} l-230 -90 v${height} l230 90Z" fill="${left}"/>
    <path d="M480 ${cornerY} l230 -90 v${height} l-230 90Z" fill="${right}"/>
    <path d="M480 ${cornerY} l-230 -90 l230 -80 l230 80Z" fill="${top}"/>
    <path d="M342 ${cornerY - 54} l230 -84 l46 16 l-230 86Z" fill="${tape}"/>
    <path d="M342 ${cornerY - 54} l46 18 v84 l-46 -18Z" fill="${tape}" opacity=".8"/>
    ${unitLabel ? shippingLabel : ''}`);
}
