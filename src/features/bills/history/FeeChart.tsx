import {
  convertToBaht,
  convertToSatang,
  formatAmount,
  formatBaht,
  formatBangkokTime,
  getBangkokTime,
} from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { useDateFormatter, useLocale } from '@/i18n';
import { createStyles, radius, spacing, typography } from '@/theme';

import { calculateAxisValues, type MonthlyFee } from './monthly-fees';

const PLOT_HEIGHT = 160;
const LABEL_HEIGHT = typography.label.lineHeight;
const MONTH_LABEL_WIDTH = 44;

/** The plot has a fixed size, so its labels do not scale; the list under the chart does. */
function AxisLabel({ text, align }: { text: string; align: 'center' | 'right' }) {
  return (
    <AppText variant="label" color="muted" align={align} maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

export function FeeChart({ fees }: { fees: MonthlyFee[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { formatPeriod } = useDateFormatter();

  const highestFee = fees.reduce((highest, fee) => (fee.totalSatang > highest.totalSatang ? fee : highest));
  const axisValues = calculateAxisValues(convertToBaht(highestFee.totalSatang)).map(convertToSatang);
  const getHeight = (satang: number) => (satang / Math.max(...axisValues)) * PLOT_HEIGHT;
  const periodNames = fees.map(({ period }) => formatPeriod(period));
  const description = t('bills.history.chart', {
    first: periodNames[0],
    last: periodNames.at(-1),
    amount: formatBaht(highestFee.totalSatang),
    month: formatPeriod(highestFee.period),
  });

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.chart}>
        <View style={styles.valueAxis}>
          {axisValues.map((satang) => (
            <AxisLabel key={satang} align="right" text={formatAmount(satang).replace('.00', '')} />
          ))}
        </View>
        <View style={styles.plot}>
          {axisValues.map((satang) => (
            <View key={satang} style={[styles.gridline, { bottom: getHeight(satang) }]} />
          ))}
          {fees.map(({ period, totalSatang, outstandingSatang }, index) => (
            <View key={period} style={styles.column}>
              <View style={styles.bar}>
                <View style={[styles.outstanding, { height: getHeight(outstandingSatang) }]} />
                <View style={[styles.paid, { height: getHeight(totalSatang - outstandingSatang) }]} />
              </View>
              {/* Twelve month names do not fit a phone; every second one ends on the current month. */}
              {index % 2 === 1 && (
                <View style={styles.monthLabel}>
                  <AxisLabel align="center" text={formatBangkokTime(getBangkokTime(`${period}-01`), locale, 'MMM')} />
                </View>
              )}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {(['paid', 'outstanding'] as const).map((series) => (
          <View key={series} style={styles.legendItem}>
            <View style={[styles.swatch, styles[series]]} />
            <AppText variant="caption" color="muted">
              {t(`bills.history.${series}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: LABEL_HEIGHT },
  valueAxis: { height: PLOT_HEIGHT + LABEL_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, flexDirection: 'row', height: PLOT_HEIGHT },
  gridline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.hairline },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', overflow: 'hidden', borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  paid: { backgroundColor: colors.primary },
  outstanding: { backgroundColor: colors.accent },
  monthLabel: { position: 'absolute', top: PLOT_HEIGHT + spacing.xs, width: MONTH_LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
}));
