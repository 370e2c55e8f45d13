import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

interface ComposerLayoutProps {
  composer: ReactNode;
  /** A tab bar already keeps the composer clear of the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A list above a composer. The list shrinks for the keyboard, where a sticky footer would slide over its last rows. */
export function ComposerLayout({ composer, hasTabBar = false, children }: ComposerLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const containerRef = useRef<View>(null);
  const [containerTop, setContainerTop] = useState(0);

  // The library's `automaticOffset` fails on iOS during a push, when the view is not in the window yet.
  const measureTop = () =>
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setContainerTop(pageY));

  return (
    <View ref={containerRef} onLayout={measureTop} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={containerTop - bottomInset} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {composer ? (
          <View style={[styles.footer, !hasTabBar && styles.filledFooter, { paddingBottom: bottomInset }]}>
            {composer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
  // Above the tab bar, a fill would leave gaps at the bar's rounded corners.
  filledFooter: { backgroundColor: colors.card },
}));
