import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveAttachment } from '@/api';
import { type PhotoSource, type PickedPhoto, useServices } from '@/services';

import { useToast } from '../feedback/toast';
import { RowCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { PermissionDialog } from '../overlays/PermissionDialog';
import { Sheet } from '../overlays/Sheet';

const ICON_BY_SOURCE = { gallery: 'images-outline', camera: 'camera-outline' } as const;

interface PhotoPickerOptions {
  title: string;
  maxCount: number;
  /** Receives the media keys of the compressed, stored photos. Put them in a draft, or the next launch deletes them. */
  onPick(photoKeys: string[]): void;
}

/** Gallery or camera, with the permission explanation. The caller renders `overlays`. */
export function usePhotoPicker({ title, maxCount, onPick }: PhotoPickerOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  const { mutate: attachPhotos, isPending } = useMutation({
    async mutationFn(photos: PickedPhoto[]) {
      const photoKeys: string[] = [];
      // One at a time: a decoded camera photo takes about 50 MB.
      for (const photo of photos.slice(0, maxCount)) {
        await saveAttachment(services, photo).then((key) => photoKeys.push(key), showError);
      }
      return photoKeys;
    },
    onSuccess: (photoKeys) => photoKeys.length > 0 && onPick(photoKeys),
  });

  useEffect(() => {
    void services.photoPicker.recoverInterruptedPick().then((photos) => photos.length > 0 && attachPhotos(photos));
  }, [services, attachPhotos]);

  function pickPhotos(source: PhotoSource) {
    setIsSheetVisible(false);
    services.photoPicker
      .pick(source, maxCount)
      .then((result) => (result === 'permission_denied' ? setDeniedSource(source) : attachPhotos(result)), showError);
  }

  const overlays = (
    <>
      <Sheet isVisible={isSheetVisible} title={title} onDismiss={() => setIsSheetVisible(false)}>
        <RowCard>
          {(['gallery', 'camera'] as const).map((source) => (
            <ListRow
              key={source}
              icon={ICON_BY_SOURCE[source]}
              title={t(`photos.${source}`)}
              onPress={() => pickPhotos(source)}
            />
          ))}
        </RowCard>
      </Sheet>
      {deniedSource && (
        <PermissionDialog
          icon={ICON_BY_SOURCE[deniedSource]}
          title={t(`photos.permission.${deniedSource}.title`)}
          message={t(`photos.permission.${deniedSource}.message`)}
          onDismiss={() => setDeniedSource(null)}
        />
      )}
    </>
  );

  return { openSourceSheet: () => setIsSheetVisible(true), pickPhotos, isProcessing: isPending, overlays };
}
