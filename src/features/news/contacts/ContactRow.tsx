import type { Project } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconTile, Touchable } from '@/components';
import { spacing } from '@/theme';

import { findPhoneNumbers, type PhoneNumber } from './phone-numbers';

export type EmergencyContact = Project['emergencyContacts'][number];

interface ContactRowProps {
  contact: EmergencyContact;
  onDial(number: PhoneNumber): void;
}

/** The row dials the contact's first number; each further one has its own button. */
export function ContactRow({ contact: { label, phone }, onDial }: ContactRowProps) {
  const { t } = useTranslation();
  const [firstNumber, ...otherNumbers] = findPhoneNumbers(phone);

  const text = (
    <View style={styles.text}>
      <AppText selectable variant="bodyStrong">
        {label}
      </AppText>
      <AppText selectable color={firstNumber ? 'link' : 'muted'}>
        {phone}
      </AppText>
    </View>
  );
  if (!firstNumber) return <View style={styles.row}>{text}</View>;

  return (
    <>
      <Touchable
        aria-label={t('news.contacts.callContact', { label, number: phone })}
        onPress={() => onDial(firstNumber)}
        // A long press selects the text. Without this handler, its release would also dial.
        onLongPress={() => {}}
        style={styles.row}
      >
        {text}
        <IconTile icon="call" tone="success" isRound />
      </Touchable>
      {otherNumbers.map((number, index) => (
        <Button
          key={index}
          variant="secondary"
          icon="call"
          isCompact
          label={t('news.contacts.call', { number: number.text })}
          onPress={() => onDial(number)}
          style={styles.otherNumber}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  otherNumber: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
