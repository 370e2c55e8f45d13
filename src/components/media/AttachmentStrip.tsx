import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

/** The thumbnails of a draft's photos, each with a Remove button. */
export function AttachmentStrip({ photoKeys, onChange }: { photoKeys: string[]; onChange(photoKeys: string[]): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoKeys.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photoKeys.map((key, index) => (
        <View key={key}>
          <Touchable aria-label={t('photos.view', { number: index + 1 })} onPress={() => setOpenIndex(index)}>
            <MediaImage mediaKey={key} style={styles.thumbnail} />
          </Touchable>
          <Touchable
            aria-label={t('photos.remove', { number: index + 1 })}
            onPress={() => onChange(photoKeys.filter((otherKey) => otherKey !== key))}
            style={styles.removeTarget}
          >
            <View style={styles.removeMark}>
              <Icon name="close" size={16} color="onHeader" />
            </View>
          </Touchable>
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={openIndex} onDismiss={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 80, height: 80 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: 3, borderRadius: radius.full, backgroundColor: colors.backdrop },
}));
