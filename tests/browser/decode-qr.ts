import jsQR from 'jsqr';
import sharp from 'sharp';

/** Decodes the dark-on-light QR in `image`, a file's content or path. Resolves to null when it has no readable one. */
export async function decodeQr(image: Buffer | string) {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' });
  if (!qrCode) return null;

  const { topLeftCorner, bottomRightCorner } = qrCode.location;
  const moduleSize = (bottomRightCorner.x - topLeftCorner.x) / (17 + 4 * qrCode.version);
  const margins = [
    topLeftCorner.x,
    topLeftCorner.y,
    info.width - bottomRightCorner.x,
    info.height - bottomRightCorner.y,
  ];
  return { payload: qrCode.data, marginModuleCount: Math.round(Math.min(...margins) / moduleSize) };
}
