import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Overlay } from './Overlay';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss(): void;
  /** Turn off for content with its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** `children` are mounted only while the sheet is visible. */
export function Sheet({ isVisible, title, onDismiss, isContentDraggable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Overlay onDismiss={onDismiss}>
      <Pressable role="button" aria-label={t('common.close')} onPress={onDismiss} style={styles.backdrop} />
      <BottomSheet
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        onClose={onDismiss}
        topInset={insets.top + spacing.xl}
        // The library's own views announce themselves as sliders in English, and hide their children on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', padding: 10 },
  handle: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.fieldBorder, opacity: 0.5 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
