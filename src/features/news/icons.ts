export const ICON_BY_ANNOUNCEMENT_TYPE = { news: 'megaphone-outline', regulation: 'document-text-outline' } as const;
