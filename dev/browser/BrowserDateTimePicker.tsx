import { formatClockTime, getBangkokTime, getDateKey } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';
import type { DateTimePickerProps } from '@/services';
import { radius, size, typography, useColors } from '@/theme';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimum,
  maximum,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatValue = mode === 'date' ? getDateKey : formatClockTime;
  const [text, setText] = useState(formatValue(value));

  return (
    <Sheet isVisible title={title} onDismiss={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        defaultValue={text}
        min={minimum && formatValue(minimum)}
        max={maximum && formatValue(maximum)}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: size.control,
          padding: '0 14px',
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radius.card,
          font: `16px ${typography.body.fontFamily}`,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={text === ''}
        onPress={() => onConfirm(mode === 'date' ? getBangkokTime(text) : getBangkokTime(getDateKey(value), text))}
      />
    </Sheet>
  );
}
