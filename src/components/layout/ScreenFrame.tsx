import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api';
import { createStyles, spacing } from '@/theme';

import { OfflineBanner } from '../feedback/OfflineBanner';

const OVERLAP_HEIGHT = 44;
/** How far the header's colour reaches above the content, to fill an overscroll. */
const OVERSCROLL_HEIGHT = 600;

const ContentMetricsContext = createContext({ bottomInset: 0, footerHeight: 0 });

export interface ScreenFrameProps {
  /** When the screen's data was last current; shown in the Offline banner. */
  updatedAt?: number;
  /** Pinned to the bottom edge, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps & { header: ReactNode; hasTabBar: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const contentMetrics = {
    bottomInset: props.hasTabBar || props.footer ? 0 : insets.bottom,
    footerHeight: props.footer ? measuredFooterHeight - insets.bottom : 0,
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>{props.header}</View>
      <OfflineBanner updatedAt={props.updatedAt} />
      <View style={styles.body}>
        <ContentMetricsContext value={contentMetrics}>{props.children}</ContentMetricsContext>
      </View>
      {props.footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {props.footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The padding of a screen's scrolling content, clear of the home indicator. */
export function useContentPadding() {
  const { bottomInset } = use(ContentMetricsContext);
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xl + bottomInset };
}

/** A scrolling column of cards that keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { footerHeight } = use(ContentMetricsContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** False where something precedes the first card. */
export const CanOverlapHeaderContext = createContext(true);

/** Wraps the first card of the content so that it overlaps the header band, unless a banner or a notice is between. */
export function HeaderOverlap({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const canOverlap = use(CanOverlapHeaderContext);
  const isOverlapping = useIsOnline() && canOverlap;
  return (
    <View style={isOverlapping && styles.overlap}>
      {isOverlapping && <View style={styles.overlapBand} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  body: { flex: 1 },
  column: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  overlap: { marginTop: -spacing.lg },
  overlapBand: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: -spacing.lg,
    right: -spacing.lg,
    height: OVERSCROLL_HEIGHT + OVERLAP_HEIGHT,
    backgroundColor: colors.header,
  },
}));
