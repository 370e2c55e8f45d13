import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, ListRow, RowCard, useToast } from '@/components';
import { useServices } from '@/services';
import { spacing } from '@/theme';

import { normalizeNumber } from './promptpay';

interface BankAccountCardProps {
  bankName: string | null | undefined;
  accountNumber: string;
  hasQr: boolean;
}

export function BankAccountCard({ bankName, accountNumber, hasQr }: BankAccountCardProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showSuccess, showError } = useToast();

  // A bank app's account field takes digits only, and truncates a pasted number that has dashes.
  const copyAccountNumber = () =>
    system.copyText(normalizeNumber(accountNumber)).then(() => showSuccess(t('pay.accountCopied')), showError);

  return (
    <RowCard>
      <ListRow
        icon="business-outline"
        title={accountNumber}
        accessory={
          <Button
            variant="text"
            label={t('pay.copy')}
            accessibilityLabel={t('pay.copyAccount')}
            onPress={copyAccountNumber}
            style={styles.copyButton}
          />
        }
      >
        {bankName ? (
          <AppText selectable variant="caption">
            {bankName}
          </AppText>
        ) : null}
        <AppText variant="caption" color="muted">
          {t(hasQr ? 'pay.bankAlternative' : 'pay.bankOnly')}
        </AppText>
      </ListRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({ copyButton: { marginHorizontal: -spacing.md } });
