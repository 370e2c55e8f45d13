import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];

export interface IconKey {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface KeypadProps {
  keySize: number;
  isDisabled: boolean;
  /** Shown to the left of the zero. */
  extraKey?: IconKey;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ keySize, isDisabled, extraKey, onDigit, onDelete }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dimensions = { width: keySize, height: keySize };

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey, dimensions]}
    >
      <AppText variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: IconKey) => (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={[styles.key, dimensions]}>
      <Icon name={icon} size={30} color="onHeader" />
    </Touchable>
  );

  return (
    <View style={{ gap: keySize / 5 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={dimensions} />}
        {renderDigitKey('0')}
        {renderIconKey({ icon: 'backspace-outline', label: t('lock.pin.deleteDigit'), onPress: onDelete })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  digitKey: { backgroundColor: colors.headerControl },
  digit: { fontSize: 28 },
}));
