import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useColors } from '@/theme';

import { useMaximumBrightness } from './useMaximumBrightness';

/** The side of a version 3 symbol, which holds a 32-byte token at error correction level M. */
const SYMBOL_MODULE_COUNT = 29;
const QUIET_ZONE_MODULE_COUNT = 4;
const MAX_HEIGHT_FRACTION = 0.5;

export function PickupQrCode({ pickupToken }: { pickupToken: string }) {
  const { t } = useTranslation();
  const { white, black } = useColors();
  const { width, height } = useWindowDimensions();
  useMaximumBrightness();

  // A fractional module size would draw light seams between the symbol's rows.
  const availableSize = Math.min(width, height * MAX_HEIGHT_FRACTION);
  const moduleSize = Math.floor(availableSize / (SYMBOL_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT));

  return (
    <View
      accessible
      role="img"
      aria-label={t('packages.pickup.qrLabel')}
      style={[styles.quietZone, { padding: moduleSize * QUIET_ZONE_MODULE_COUNT }]}
    >
      <QRCode
        value={pickupToken}
        ecl="M"
        size={moduleSize * SYMBOL_MODULE_COUNT}
        color={black}
        backgroundColor={white}
      />
    </View>
  );
}

const styles = StyleSheet.create({ quietZone: { alignSelf: 'center' } });
