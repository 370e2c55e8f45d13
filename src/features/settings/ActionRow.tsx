import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, ListRow } from '@/components';
import { breakpoint, spacing } from '@/theme';

interface ActionRowProps extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'leading' | 'title' | 'subtitle'> {
  detail: string;
  button?: Omit<ComponentProps<typeof Button>, 'style'>;
  chip?: ReactNode;
}

/** A row that ends in a text button or a chip, which moves under the text on a narrow phone or at a large font size. */
export function ActionRow({ detail, button, chip, ...rowProps }: ActionRowProps) {
  const accessory = button ? <Button {...button} style={styles.button} /> : chip;

  return (
    <ListRow {...rowProps} accessory={accessory} minInlineWidth={breakpoint.smallPhone}>
      <AppText variant="caption" color="muted">
        {detail}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
