import { StyleSheet, View } from 'react-native';

import { radius, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'info', size = 44, isRound = false }: IconTileProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const borderRadius = isRound ? radius.full : radius.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
