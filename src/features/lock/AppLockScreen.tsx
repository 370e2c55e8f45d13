import { type LockMode, lockModeSchema } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ChoiceRow,
  DetailScreen,
  ListRow,
  Notice,
  Overlay,
  RowCard,
  ScrollContent,
  useToast,
} from '@/components';
import { useServices } from '@/services';

import { useEnrolledBiometric, useLockMode } from './lock-hooks';
import { type LockChange, LockChangeFlow } from './LockChangeFlow';

export function AppLockScreen() {
  const { t } = useTranslation();
  const { biometrics, device } = useServices();
  const { showSuccess } = useToast();
  const currentMode = useLockMode();
  const biometric = useEnrolledBiometric();
  const [pendingChange, setPendingChange] = useState<LockChange | null>(null);
  const [wasBiometricRefused, setWasBiometricRefused] = useState(false);

  async function selectMode(mode: LockMode) {
    if (mode === currentMode) return;
    // A trial scan shows that the sensor works, and lets iOS ask for the Face ID permission now.
    const labels = { prompt: t('lock.biometric.setupPrompt'), cancel: t('common.cancel') };
    const needsScan = mode === 'biometric' && !!biometric.type;
    const isRefused = needsScan && !(await biometrics.authenticate(labels).catch(() => false));
    setWasBiometricRefused(isRefused);
    if (isRefused) return;
    setPendingChange(
      currentMode === 'off' && mode !== 'off' ? { type: 'enable', mode } : { type: 'change_mode', mode },
    );
  }

  function handleSaved({ type, mode }: LockChange) {
    setPendingChange(null);
    if (type === 'change_pin') return showSuccess(t('lock.saved.pinChanged'));
    showSuccess(t(mode === 'off' ? 'lock.saved.off' : 'lock.saved.on'));
  }

  return (
    <DetailScreen title={t('lock.title')}>
      <ScrollContent>
        <AppText color="muted">{t('lock.intro')}</AppText>
        <RowCard>
          {lockModeSchema.options.map((mode) => (
            <ChoiceRow
              key={mode}
              role="radio"
              title={t(`lock.mode.${mode}`, { biometric: biometric.name })}
              subtitle={t(`lock.modeHint.${mode === 'biometric' && biometric.type === null ? 'notEnrolled' : mode}`)}
              isChecked={mode === currentMode}
              onPress={() => selectMode(mode)}
            />
          ))}
        </RowCard>
        {wasBiometricRefused && <Notice tone="warning" message={t('lock.biometric.notRecognized')} />}
        {currentMode !== 'off' && (
          <RowCard>
            <ListRow
              icon="keypad-outline"
              title={t('lock.changePin')}
              onPress={() => setPendingChange({ type: 'change_pin', mode: currentMode })}
            />
          </RowCard>
        )}
        <Notice tone="info" message={t('lock.note')} />
        {device.platform === 'android' && <Notice tone="neutral" message={t('lock.screenshotNote')} />}
      </ScrollContent>
      {pendingChange && (
        <Overlay onDismiss={() => setPendingChange(null)}>
          <LockChangeFlow
            change={pendingChange}
            onSaved={() => handleSaved(pendingChange)}
            onCancel={() => setPendingChange(null)}
          />
        </Overlay>
      )}
    </DetailScreen>
  );
}
