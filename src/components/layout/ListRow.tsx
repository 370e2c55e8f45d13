import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { breakpoint, size, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Doubled with large text. */
  titleLineCount?: number;
  /** Shown in a tile of `tone`, unless `leading` is given. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`; null shows nothing. */
  trailing?: ReactNode;
  /** An amount, chip or button. It replaces `trailing`, and moves under the text when there is no room beside it. */
  accessory?: ReactNode;
  /** The window width, at the default font scale, that `accessory` needs beside the text. */
  minInlineWidth?: number;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  accessibility?: AccessibilityProps;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress, ...props }: ListRowProps) {
  const { accessory, titleLineCount, minInlineWidth = breakpoint.largeText } = props;
  const isLargeText = useIsCompactLayout(breakpoint.largeText);
  const isStacked = useIsCompactLayout(minInlineWidth);

  function renderTrailing() {
    if (accessory && !isStacked) return <View style={styles.inlineAccessory}>{accessory}</View>;
    return trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing;
  }

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount && titleLineCount * (isLargeText ? 2 : 1)}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {props.children}
        {accessory && isStacked ? <View style={styles.stackedAccessory}>{accessory}</View> : null}
      </View>
      {renderTrailing()}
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
  inlineAccessory: { maxWidth: '55%', alignItems: 'flex-end' },
  stackedAccessory: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  disabled: { opacity: 0.5 },
});
