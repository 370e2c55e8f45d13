import { spacing } from '@/theme';

/** Aligns a text button's label with a ListRow's edge, and leaves the row's text its room at large font sizes. */
export const rowButtonStyle = { maxWidth: '40%', marginHorizontal: -spacing.md } as const;
