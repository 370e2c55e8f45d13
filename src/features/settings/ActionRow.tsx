import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, ListRow } from '@/components';
import { spacing } from '@/theme';

/** The window width, at the default font size, under which a row has no room beside its text. */
const MIN_INLINE_WIDTH = 360;

interface ActionRowProps extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'leading' | 'title' | 'subtitle'> {
  detail: string;
  button?: Omit<ComponentProps<typeof Button>, 'style'>;
  chip?: ReactNode;
}

/** A row that ends in a text button or a chip, which moves under the text on a narrow phone or at a large font size. */
export function ActionRow({ detail, button, chip, ...rowProps }: ActionRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const accessory = button ? <Button {...button} style={styles.button} /> : chip;

  return (
    <ListRow {...rowProps} trailing={isInline && accessory}>
      <AppText variant="caption" color="muted">
        {detail}
      </AppText>
      {!isInline && accessory ? <View style={styles.stackedAccessory}>{accessory}</View> : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.xs },
});
