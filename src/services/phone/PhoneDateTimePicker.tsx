import { BANGKOK_TIME_ZONE } from '@chaikha/domain';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button, Sheet } from '@/components';
import { useLocale } from '@/i18n';

import type { DateTimePickerProps } from '../types';

function getNativeOptions({ mode, minimum, maximum }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: BANGKOK_TIME_ZONE,
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      value: new Date(props.value),
      is24Hour: true,
      onValueChange: (_event, date) => props.onConfirm(date.getTime()),
      onDismiss: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { dark } = useTheme();
  const [date, setDate] = useState(new Date(props.value));

  return (
    <Sheet isVisible title={props.title} onDismiss={props.onDismiss} isContentDraggable={false}>
      <NativePicker
        {...getNativeOptions(props)}
        value={date}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        // Both locales use a 24-hour clock.
        locale={locale === 'th' ? 'th-TH' : 'en-GB'}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => props.onConfirm(date.getTime())} />
    </Sheet>
  );
}

export const PhoneDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
