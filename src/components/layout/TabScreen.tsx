import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/services';
import { MAX_HEADER_FONT_SCALE } from '@/theme';

import { AppText } from '../AppText';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Provided by the tabs layout, so that a tab's feature imports neither memberships nor notifications. */
export const [TabHeaderContext, useTabHeaderControls] = createRequiredContext<{
  homeSwitcher: ReactNode;
  inboxBell: ReactNode;
}>('TabHeaderContext');

interface TabScreenProps extends ScreenFrameProps {
  title: string;
  /** Whether the header has the home switcher and the inbox bell. */
  hasHomeControls?: boolean;
}

export function TabScreen({ title, hasHomeControls = true, ...frameProps }: TabScreenProps) {
  const { homeSwitcher, inboxBell } = useTabHeaderControls();
  const header = (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" color="onHeader" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {hasHomeControls && homeSwitcher}
      </View>
      {hasHomeControls && inboxBell}
    </>
  );
  return <ScreenFrame {...frameProps} header={header} hasTabBar />;
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
