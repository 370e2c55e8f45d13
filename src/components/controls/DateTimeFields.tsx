import { BANGKOK_OFFSET_MINUTES, formatClockTime, getBangkokTime, getDateKey } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCurrentTime, useDateFormatter } from '@/i18n';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field, FieldError, useFieldStyles } from './Field';
import { Touchable } from './Touchable';

type PickerMode = 'date' | 'time';

/** Shown only when the phone's time zone is not Bangkok's. */
export function TimeZoneNote() {
  const { t } = useTranslation();
  if (-useCurrentTime().getTimezoneOffset() === BANGKOK_OFFSET_MINUTES) return null;
  return (
    <AppText variant="caption" color="muted">
      {t('common.bangkokTime')}
    </AppText>
  );
}

interface DateTimeFieldsProps {
  labels: Record<PickerMode, string>;
  value: number;
  minimumDate: number;
  maximumDate: number;
  error?: string;
  onChange(value: number): void;
}

export function DateTimeFields({ labels, value, minimumDate, maximumDate, error, onChange }: DateTimeFieldsProps) {
  const { DateTimePicker } = useServices();
  const { formatFullDate } = useDateFormatter();
  const fieldStyles = useFieldStyles();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function handleConfirm(pickedTime: number) {
    const dateKey = getDateKey(openMode === 'date' ? pickedTime : value);
    onChange(getBangkokTime(dateKey, formatClockTime(openMode === 'time' ? pickedTime : value)));
    setOpenMode(null);
  }

  const renderField = (mode: PickerMode, text: string) => (
    <View style={styles[mode]}>
      <Field label={labels[mode]}>
        <Touchable
          aria-label={`${labels[mode]}, ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setOpenMode(mode);
          }}
          style={[fieldStyles.box, styles.box, !!error && fieldStyles.invalidBox]}
        >
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} color="text" />
          <AppText>{text}</AppText>
        </Touchable>
      </Field>
    </View>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {renderField('date', formatFullDate(value))}
        {renderField('time', formatClockTime(value))}
      </View>
      <FieldError message={error} />
      <TimeZoneNote />
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={labels[openMode]}
          value={value}
          {...(openMode === 'date' && { minimum: minimumDate, maximum: maximumDate })}
          onConfirm={handleConfirm}
          onDismiss={() => setOpenMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  box: { paddingVertical: spacing.sm },
  date: { flexGrow: 2 },
  time: { flexGrow: 1 },
});
