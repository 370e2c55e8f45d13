import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { size, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleLineCount?: number;
  /** Shown in a tile of `tone`, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`; null shows nothing. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  accessibility?: AccessibilityProps;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress, ...props }: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={props.titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {props.children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...props.accessibility}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={[styles.row, props.isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
