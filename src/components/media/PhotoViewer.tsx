import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { createStyles, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Overlay } from '../overlays/Overlay';
import { MediaImage } from './MediaImage';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex?: number;
  onDismiss(): void;
}

function PhotoGallery({ photoKeys, initialIndex = 0, onDismiss }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <View style={styles.viewer}>
      <Gallery
        ref={gallery}
        data={photoKeys}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        renderItem={(key) => (
          <MediaImage mediaKey={key} contentFit="contain" style={[styles.photo, { width, height }]} />
        )}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" variant="onHeader" accessibilityLabel={t('common.close')} onPress={onDismiss} />
      </View>
      {photoKeys.length > 1 && (
        <View style={[styles.controls, styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            variant="onHeader"
            accessibilityLabel={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <AppText variant="bodyStrong" color="onHeader">
            {t('photos.position', { number: index + 1, total: photoKeys.length })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            variant="onHeader"
            accessibilityLabel={t('photos.next')}
            isDisabled={index === photoKeys.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** Full screen while mounted, with swipe and zoom. */
export function PhotoViewer(props: PhotoViewerProps) {
  return (
    <Overlay onDismiss={props.onDismiss}>
      <PhotoGallery {...props} />
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  photo: { borderRadius: 0, backgroundColor: colors.black },
  controls: {
    position: 'absolute',
    marginHorizontal: spacing.lg,
    borderRadius: 22,
    backgroundColor: colors.backdrop,
  },
  pager: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
}));
