export const MAX_IMAGE_BYTES = 2_000_000;
export const MAX_PDF_BYTES = 10_000_000;
export const MAX_DAILY_UPLOAD_COUNT = 100;

export const RESIDENT_MEDIA_KINDS = ['slip', 'office_chat', 'room_chat', 'post', 'repair'] as const;
export const OFFICE_MEDIA_KINDS = ['receipt', 'package', 'vehicle', 'office_chat', 'room_chat'] as const;

export type ResidentMediaKind = (typeof RESIDENT_MEDIA_KINDS)[number];
export type OfficeMediaKind = (typeof OFFICE_MEDIA_KINDS)[number];
export type MediaKind = ResidentMediaKind | OfficeMediaKind;
