import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage, PhotoViewer, Touchable } from '@/components';
import { createStyles } from '@/theme';

export function SlipThumbnail({ slipKey }: { slipKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('paymentReports.detail.viewSlip')} onPress={() => setIsOpen(true)}>
        <MediaImage mediaKey={slipKey} style={styles.slip} />
      </Touchable>
      {isOpen && <PhotoViewer photoKeys={[slipKey]} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  slip: { width: 64, height: 84, borderWidth: 1, borderColor: colors.hairline },
}));
