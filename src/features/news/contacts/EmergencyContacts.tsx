import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ConfirmationDialog, EmptyState, RowCard, useToast } from '@/components';
import { useServices } from '@/services';

import { ContactRow, type EmergencyContact } from './ContactRow';
import type { PhoneNumber } from './phone-numbers';

function CannotDialDialog({ number, onDismiss }: { number: PhoneNumber; onDismiss(): void }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showSuccess, showError } = useToast();

  async function copyNumber() {
    await system.copyText(number.dialString).then(() => showSuccess(t('news.contacts.copied')), showError);
    onDismiss();
  }

  return (
    <ConfirmationDialog
      isVisible
      icon="call-outline"
      title={t('news.contacts.cannotDialTitle')}
      message={t('news.contacts.cannotDialMessage')}
      confirmLabel={t('news.contacts.copy')}
      cancelLabel={t('common.close')}
      onConfirm={copyNumber}
      onDismiss={onDismiss}
    >
      <AppText selectable variant="screenTitle" align="center">
        {number.text}
      </AppText>
    </ConfirmationDialog>
  );
}

export function EmergencyContacts({ contacts }: { contacts: EmergencyContact[] }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const [failedNumber, setFailedNumber] = useState<PhoneNumber | null>(null);

  function dialNumber(number: PhoneNumber) {
    // iOS also rejects when the resident cancels its call prompt, so the dialog's text has to fit both causes.
    system.openUrl(`tel:${number.dialString}`).catch(() => setFailedNumber(number));
  }

  if (contacts.length === 0) {
    return (
      <EmptyState icon="call-outline" title={t('news.contacts.emptyTitle')} message={t('news.contacts.emptyMessage')} />
    );
  }
  return (
    <>
      <RowCard>
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} onDial={dialNumber} />
        ))}
      </RowCard>
      <AppText variant="caption" color="muted" align="center">
        {t('news.contacts.hint')}
      </AppText>
      {failedNumber && <CannotDialDialog number={failedNumber} onDismiss={() => setFailedNumber(null)} />}
    </>
  );
}
