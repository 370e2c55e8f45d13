import { addDays, DAY_MS, formatBangkokTime, formatPeriod, getBangkokTime, getDateKey } from '@chaikha/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components';
import { useLocale } from '@/i18n';
import { useServices } from '@/services';
import { createStyles, radius, spacing } from '@/theme';

import { getWeekdayTemplate } from '../booking-format';

const CELL_WIDTH = 58;
/** Leaves part of a further day in view, which shows that the strip scrolls. */
const MAX_CELL_SCALE = 1.7;

interface DayCellProps {
  dateKey: string;
  isToday: boolean;
  isSelected: boolean;
  width: number;
  onPress(): void;
}

function DayCell({ dateKey, isToday, isSelected, width, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const formatDayWith = (template: string) => formatBangkokTime(getBangkokTime(dateKey), locale, template);

  return (
    <Touchable
      role="radio"
      aria-label={`${isToday ? t('common.today') : formatDayWith('dddd')} ${formatDayWith('D MMMM')}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, { width }, isSelected && styles.selectedCell]}
    >
      <AppText variant="caption" color={isSelected ? 'onPrimary' : 'muted'} numberOfLines={1}>
        {isToday ? t('common.today') : formatDayWith(getWeekdayTemplate(locale))}
      </AppText>
      <AppText variant="section" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDayWith('D')}
      </AppText>
    </Touchable>
  );
}

interface DayStripProps {
  today: string;
  lastDateKey: string;
  selectedDateKey: string;
  onSelect(dateKey: string): void;
}

/** The bookable days, under the selected day's month and the button of the date picker. */
export function DayStrip({ today, lastDateKey, selectedDateKey, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const listRef = useRef<FlatList<number>>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const cellWidth = CELL_WIDTH * Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_CELL_SCALE);
  const cellPitch = cellWidth + spacing.sm;
  const getDayIndex = (dateKey: string) => (getBangkokTime(dateKey) - getBangkokTime(today)) / DAY_MS;
  const dayIndexes = Array.from({ length: getDayIndex(lastDateKey) + 1 }, (_, index) => index);

  function handleConfirm(pickedTime: number) {
    const dateKey = getDateKey(pickedTime);
    setIsPickerOpen(false);
    onSelect(dateKey);
    listRef.current?.scrollToOffset({ offset: Math.max(0, getDayIndex(dateKey) - 1) * cellPitch, animated: false });
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.month}>
          {formatPeriod(selectedDateKey.slice(0, 7), locale)}
        </AppText>
        <IconButton
          icon="calendar-outline"
          variant="tinted"
          accessibilityLabel={t('bookings.slots.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        aria-label={t('bookings.slots.days')}
        data={dayIndexes}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: cellPitch, offset: spacing.lg + index * cellPitch })}
        renderItem={({ index }) => {
          const dateKey = addDays(today, index);
          return (
            <DayCell
              dateKey={dateKey}
              isToday={index === 0}
              isSelected={dateKey === selectedDateKey}
              width={cellWidth}
              onPress={() => onSelect(dateKey)}
            />
          );
        }}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('bookings.slots.chooseDate')}
          value={getBangkokTime(selectedDateKey, '12:00')}
          minimum={getBangkokTime(today)}
          maximum={getBangkokTime(lastDateKey, '23:59')}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm, marginTop: -spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  month: { flex: 1 },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  cell: {
    alignItems: 'center',
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
