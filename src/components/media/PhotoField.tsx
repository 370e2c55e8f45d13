import { MAX_PHOTO_COUNT } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { AttachmentStrip } from './AttachmentStrip';
import { usePhotoPicker } from './usePhotoPicker';

/** A form's photos: the thumbnails, and the button that adds more up to the limit. */
export function PhotoField({ photoKeys, onChange }: { photoKeys: string[]; onChange(photoKeys: string[]): void }) {
  const { t } = useTranslation();
  const remainingCount = MAX_PHOTO_COUNT - photoKeys.length;
  const picker = usePhotoPicker({
    title: t('photos.add'),
    maxCount: remainingCount,
    onPick: (pickedKeys) => onChange([...photoKeys, ...pickedKeys]),
  });

  return (
    <>
      <AttachmentStrip photoKeys={photoKeys} onChange={onChange} />
      <Button
        variant="secondary"
        icon="images-outline"
        label={remainingCount > 0 ? t('photos.add') : t('photos.limit', { limit: MAX_PHOTO_COUNT })}
        isLoading={picker.isProcessing}
        isDisabled={remainingCount === 0}
        onPress={picker.openSourceSheet}
      />
      {picker.overlays}
    </>
  );
}
