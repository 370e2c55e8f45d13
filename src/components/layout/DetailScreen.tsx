import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A screen opened by a link may have nothing under it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface DetailScreenProps extends ScreenFrameProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Null hides the Back button. */
  onBack?: (() => void) | null;
}

export function DetailScreen({ title, subtitle, headerAction, onBack = goBack, ...frameProps }: DetailScreenProps) {
  const { t } = useTranslation();
  const header = (
    <>
      {onBack && (
        <IconButton icon="arrow-back" variant="onHeader" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="onHeaderMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerAction}
    </>
  );
  return <ScreenFrame {...frameProps} header={header} hasTabBar={false} />;
}

const styles = StyleSheet.create({ titles: { flex: 1, minHeight: 50, justifyContent: 'center' } });
