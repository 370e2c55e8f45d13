import { StyleSheet, View } from 'react-native';

import { radius, TONES, useColors } from '@/theme';

import { AppText } from './AppText';

const AVATAR_TONES = [TONES.info, TONES.warning, TONES.success];

function getInitials(name: string): string {
  return (
    name
      .split(' ')
      .slice(0, 2)
      // A Thai name can start with a vowel that is written before its consonant.
      .map((word) => [...word.replace(/^[เแโใไ]/, '')][0] ?? '')
      .join('')
      .toUpperCase()
  );
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const colors = useColors();
  const codePointSum = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  const { foreground, background } = AVATAR_TONES[codePointSum % AVATAR_TONES.length] ?? TONES.info;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <AppText variant={size < 40 ? 'labelStrong' : 'bodyStrong'} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
