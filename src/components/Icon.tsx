import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { type ColorName, useColors } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT_SOURCE = Ionicons.font;

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'link' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
