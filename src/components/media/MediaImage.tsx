import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useApi, useIsOnline } from '@/api';
import { createStyles, FADE_DURATION_MS, radius } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface MediaImageProps {
  /** Undefined shows the placeholder. */
  mediaKey: string | undefined;
  contentFit?: 'cover' | 'contain';
  /** For a photo that stands alone rather than in a labelled row. Its placeholder also shows an explanation. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A stored photo or a local attachment. A missing one shows a placeholder; one that failed offline loads on reconnect. */
export function MediaImage({ mediaKey, contentFit = 'cover', label, style }: MediaImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaStore } = useApi();
  const isOnline = useIsOnline();
  const [undecodableUrl, setUndecodableUrl] = useState<string>();

  const { data: url, isError } = useQuery({
    queryKey: [mediaKey, 'media', { isOnline }],
    queryFn: () => (mediaKey ? mediaStore.getUrl(mediaKey) : null),
    // The file cache may evict a file, so a URL is not kept beyond its use.
    gcTime: 0,
  });
  const isUnavailable = isError || url === null || (url !== undefined && url === undecodableUrl);

  return (
    <View
      testID={url === undefined && !isError ? 'media-loading' : undefined}
      {...(label !== undefined && !isUnavailable && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, style]}
    >
      {isUnavailable && (
        <View accessible role="img" aria-label={t('photos.unavailable')} style={styles.placeholder}>
          <Icon name="image-outline" size={28} color="fieldBorder" />
          {label !== undefined && (
            <AppText variant="caption" color="muted" align="center">
              {t('photos.unavailable')}
            </AppText>
          )}
        </View>
      )}
      {!isUnavailable && url && (
        <Image
          testID="media-image"
          source={{ uri: url }}
          accessibilityLabel=""
          recyclingKey={url}
          // A disk cache would keep a second copy that survives sign-out.
          cachePolicy="memory"
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          onError={() => setUndecodableUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { alignItems: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
}));
