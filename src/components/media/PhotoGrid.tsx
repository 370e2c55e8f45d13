import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Touchable } from '../controls/Touchable';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

/** Photos in two columns across the parent's width; each opens full screen. An odd last photo takes a whole row. */
export function PhotoGrid({ photoKeys, onLongPress }: { photoKeys: string[]; onLongPress?(): void }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoKeys.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photoKeys.map((key, index) => {
        const isWholeRow = index === photoKeys.length - 1 && index % 2 === 0;
        return (
          <Touchable key={key} onPress={() => setOpenIndex(index)} onLongPress={onLongPress} style={styles.cell}>
            <MediaImage
              mediaKey={key}
              label={t('photos.view', { number: index + 1 })}
              style={isWholeRow ? styles.widePhoto : styles.squarePhoto}
            />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={openIndex} onDismiss={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, flexBasis: '40%' },
  squarePhoto: { width: '100%', aspectRatio: 1 },
  widePhoto: { width: '100%', aspectRatio: 4 / 3 },
});
