import { formatClockTime, type Slot } from '@chaikha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, EmptyState, Notice, SkeletonBar, SkeletonGroup, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { groupSlotsByDayPart } from './slot-selection';

const SLOT_HEIGHT = 48;
const SKELETON_SLOT_COUNT = 6;
const TWO_COLUMN_FONT_SCALE = 1.5;

function GridCell({ children }: { children: ReactNode }) {
  const width = useWindowDimensions().fontScale < TWO_COLUMN_FONT_SCALE ? '33.33%' : '50%';
  return <View style={[useStyles().cell, { width }]}>{children}</View>;
}

export function SlotGridSkeleton() {
  const styles = useStyles();
  const dayPart = (
    <View style={styles.dayPart}>
      <SkeletonBar width={64} height={20} />
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
          <GridCell key={index}>
            <SkeletonBar width="100%" height={SLOT_HEIGHT} />
          </GridCell>
        ))}
      </View>
    </View>
  );
  return (
    <SkeletonGroup>
      {dayPart}
      {dayPart}
    </SkeletonGroup>
  );
}

function SlotButton({ slot, isSelected, onPress }: { slot: Slot; isSelected: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatClockTime(slot.start);
  const freeTextColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={slot.isTaken ? t('bookings.slots.taken', { time }) : time}
      aria-checked={isSelected}
      disabled={slot.isTaken}
      onPress={onPress}
      style={[styles.slot, isSelected && styles.selectedSlot, slot.isTaken && styles.takenSlot]}
    >
      <AppText
        variant={slot.isTaken ? 'body' : 'bodyStrong'}
        color={slot.isTaken ? 'muted' : freeTextColor}
        style={slot.isTaken && styles.takenText}
      >
        {time}
      </AppText>
    </Touchable>
  );
}

interface SlotGridProps {
  slots: Slot[];
  selectedStart: number | null;
  onSelect(start: number): void;
}

export function SlotGrid({ slots, selectedStart, onSelect }: SlotGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const noneLeftText = { title: t('bookings.slots.noneLeft'), message: t('bookings.slots.noneLeftMessage') };
  if (slots.length === 0) return <EmptyState icon="time-outline" {...noneLeftText} />;

  return (
    <>
      {slots.every(({ isTaken }) => isTaken) && <Notice tone="info" {...noneLeftText} />}
      {groupSlotsByDayPart(slots).map((dayPart) => (
        <View key={dayPart.name} style={styles.dayPart}>
          <AppText role="heading" variant="caption" color="muted">
            {t(`bookings.slots.${dayPart.name}`)}
          </AppText>
          <View role="radiogroup" aria-label={t(`bookings.slots.${dayPart.name}`)} style={styles.grid}>
            {dayPart.slots.map((slot) => (
              <GridCell key={slot.start}>
                <SlotButton
                  slot={slot}
                  isSelected={slot.start === selectedStart && !slot.isTaken}
                  onPress={() => onSelect(slot.start)}
                />
              </GridCell>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  dayPart: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    minHeight: SLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  selectedSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
  takenSlot: { borderColor: colors.track, backgroundColor: colors.track },
  takenText: { textDecorationLine: 'line-through' },
}));
