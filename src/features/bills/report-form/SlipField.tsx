import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, FieldError, ListRow, RowCard, usePhotoPicker } from '@/components';
import { spacing } from '@/theme';

import { SlipThumbnail } from '../SlipThumbnail';

interface SlipFieldProps {
  slipKey: string | null;
  error: string | undefined;
  /** Called before the resident leaves for the camera or the gallery. */
  onPickStart(): void;
  onChange(slipKey: string | null): void;
}

export function SlipField({ slipKey, error, onPickStart, onChange }: SlipFieldProps) {
  const { t } = useTranslation();
  const picker = usePhotoPicker({
    title: t('paymentReports.form.attachSlip'),
    maxCount: 1,
    onPick: ([key]) => onChange(key ?? null),
  });

  function startPick() {
    onPickStart();
    picker.openSourceSheet();
  }

  return (
    <>
      <RowCard>
        {slipKey ? (
          <ListRow
            leading={<SlipThumbnail slipKey={slipKey} />}
            title={t('paymentReports.form.slipAttached')}
            subtitle={t('paymentReports.form.tapToView')}
            accessory={
              <Button
                variant="text"
                label={t('paymentReports.form.replace')}
                isLoading={picker.isProcessing}
                onPress={startPick}
                style={styles.replaceButton}
              />
            }
          />
        ) : (
          <ListRow
            icon="image-outline"
            tone={error ? 'error' : 'info'}
            title={t('paymentReports.form.attachSlip')}
            subtitle={t('paymentReports.form.attachSlipHint')}
            trailing={
              picker.isProcessing ? <ActivityIndicator size={18} aria-label={t('common.loading')} /> : undefined
            }
            isDisabled={picker.isProcessing}
            onPress={startPick}
          />
        )}
      </RowCard>
      <FieldError message={error} />
      {picker.overlays}
    </>
  );
}

const styles = StyleSheet.create({ replaceButton: { marginHorizontal: -spacing.md } });
