import sharp from 'sharp';

import { FONT_PATHS } from '../../office/fonts';

const PHOTO_SIZE = { width: 960, height: 720 };

/** Makes Anuphan and Prompt available to SVG text. sharp loads a font file only through its text input. */
export async function loadFonts(): Promise<void> {
  for (const fontfile of Object.values(FONT_PATHS)) {
    await sharp({ text: { text: 'A', fontfile } })
      .png()
      .toBuffer();
  }
}

/** Renders SVG `elements` as a JPEG. */
export function renderJpeg(elements: string, { width, height } = PHOTO_SIZE): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Anuphan">
    <filter id="blur" x="-50%" y="-200%" width="200%" height="500%"><feGaussianBlur stdDeviation="14"/></filter>
    ${elements}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 86 }).toBuffer();
}

/** Returns a vertical gradient, to be used as `fill="url(#id)"`. */
export function defineGradient(id: string, ...colors: string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

/** Encodes photos as the office actions take them. */
export async function encodePhotos(photos: Promise<Buffer>[]): Promise<string[]> {
  return (await Promise.all(photos)).map((photo) => photo.toString('base64'));
}
