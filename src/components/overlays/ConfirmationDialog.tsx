import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Overlay } from './Overlay';

interface ConfirmationDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; null leaves the confirm button alone. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** The dialog cannot be dismissed meanwhile, since that would not stop its request. */
  isLoading?: boolean;
  /** While a returned promise is pending, the confirm button shows progress. */
  onConfirm(): unknown;
  onDismiss(): void;
  /** Shown under the message, such as an ErrorNotice. */
  children?: ReactNode;
}

export function ConfirmationDialog({ isVisible, isDestructive, isLoading, ...props }: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;

  const { cancelLabel = t('common.cancel') } = props;
  const handleDismiss = () => !isLoading && props.onDismiss();
  return (
    <Overlay onDismiss={handleDismiss}>
      <Modal
        visible
        onDismiss={handleDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="alertdialog" aria-label={props.title} contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={props.icon} tone={isDestructive ? 'error' : 'info'} size={64} isRound />
            <AppText role="heading" variant="title" align="center">
              {props.title}
            </AppText>
            <AppText color="muted" align="center">
              {props.message}
            </AppText>
          </View>
          {props.children}
          <ButtonRow>
            {cancelLabel !== null && (
              <Button variant="secondary" label={cancelLabel} isDisabled={isLoading} onPress={handleDismiss} />
            )}
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={props.confirmLabel}
              isLoading={isLoading}
              onPress={props.onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: 20, paddingTop: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm },
}));
