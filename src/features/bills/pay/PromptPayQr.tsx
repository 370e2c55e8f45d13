import { convertToBaht, formatBaht } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { AppError, applyTimeout } from '@/api';
import { AppText, Button, ButtonRow, PermissionDialog, useToast } from '@/components';
import { type LocalFile, useServices } from '@/services';
import { radius, spacing, useColors } from '@/theme';

import { createPromptPayPayload, type PromptPayPayee } from './promptpay';

const DISPLAY_SIZE = 232;
/** Scanners need four modules of margin, and the shortest payload with an amount has 33 modules a side. */
const QUIET_ZONE = Math.ceil((DISPLAY_SIZE * 4) / 33);

/** At the screen's pixel density. On iOS a size option would enlarge the canvas, and leave the QR in its corner. */
async function renderPng(svg: Svg | null): Promise<Uint8Array> {
  const base64 = await applyTimeout(new Promise<string>((resolve) => svg?.toDataURL(resolve)));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

interface PromptPayQrProps {
  payee: PromptPayPayee;
  payeeName: string;
  amountSatang: number;
  /** Called when the QR has been saved or handed to the share sheet. */
  onExport(): void;
}

export function PromptPayQr({ payee, payeeName, amountSatang, onExport }: PromptPayQrProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { cacheFiles, fileExporter } = useServices();
  const { showSuccess, showError } = useToast();
  const svgRef = useRef<Svg>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const qrExport = useMutation({
    async mutationFn(action: 'save' | 'share') {
      const name = `PromptPay-${convertToBaht(amountSatang).toFixed(2)}-THB.png`;
      const content = await renderPng(svgRef.current);
      const url = await cacheFiles.write(name, content).catch(() => Promise.reject(new AppError('storage_full')));
      const file: LocalFile = { url, name, mimeType: 'image/png' };

      if (action === 'share') {
        onExport();
        await fileExporter.share(file);
      } else if ((await fileExporter.saveToGallery(file)) === 'saved') {
        onExport();
        showSuccess(t('pay.qrSaved'));
      } else {
        setIsPermissionDenied(true);
      }
    },
    onError: showError,
  });

  const getButtonProps = (action: 'save' | 'share') => ({
    label: t(`pay.${action}Qr`),
    isLoading: qrExport.isPending && qrExport.variables === action,
    onPress: () => qrExport.mutate(action),
  });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('pay.qrLabel', { amount: formatBaht(amountSatang), payee: payeeName })}
        style={styles.qr}
      >
        <QRCode
          value={createPromptPayPayload(payee, amountSatang)}
          size={DISPLAY_SIZE}
          quietZone={QUIET_ZONE}
          color={colors.black}
          backgroundColor={colors.white}
          getRef={(svg) => void (svgRef.current = svg)}
        />
      </View>
      <View style={styles.payee}>
        <AppText variant="bodyStrong" align="center">
          {t('pay.promptPay')}
        </AppText>
        <AppText selectable variant="caption" color="muted" align="center">
          {payeeName}
        </AppText>
        {payee.type === 'biller' && (
          <AppText selectable variant="caption" color="muted" align="center">
            {t('pay.reference', { reference: payee.reference })}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button variant="secondary" isCompact icon="download-outline" {...getButtonProps('save')} />
        <Button variant="secondary" isCompact icon="share-outline" {...getButtonProps('share')} />
      </ButtonRow>
      {isPermissionDenied && (
        <PermissionDialog
          icon="images-outline"
          title={t('pay.permissionTitle')}
          message={t('pay.permissionMessage')}
          onDismiss={() => setIsPermissionDenied(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { overflow: 'hidden', borderRadius: radius.card, marginVertical: spacing.xs },
  payee: { marginBottom: spacing.md },
});
