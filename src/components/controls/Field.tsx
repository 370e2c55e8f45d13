import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { AppText } from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}

/** A visible label above a control, and its error below. The control carries the same label for screen readers. */
export function Field({ label, error, children }: { label: string; error?: string; children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="muted">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalidBox: { borderColor: colors.error },
}));
