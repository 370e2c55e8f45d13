import type { Receipt } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { useToast } from '@/components';
import { type LocalFile, useServices } from '@/services';

const MAX_NUMBER_LENGTH = 60;

/** A receipt number is the office's free text, and often contains a slash. */
function getReceiptFileName(receiptNumber: string): string {
  const words = receiptNumber.slice(0, MAX_NUMBER_LENGTH).match(/[\w\u0e01-\u0e59]+/g) ?? [];
  return `${['Receipt', ...words].join('-')}.pdf`;
}

/** Downloads the receipt's PDF once, then views, shares or saves it. */
export function useReceiptExport(receipt: Receipt) {
  const { t } = useTranslation();
  const { mediaStore } = useApi();
  const { fileExporter } = useServices();
  const { showSuccess } = useToast();

  return useMutation({
    async mutationFn(action: 'view' | 'share' | 'save') {
      const name = getReceiptFileName(receipt.number);
      const url = await mediaStore.getNamedCopyUrl(receipt.pdfKey, name);
      const file: LocalFile = { url, name, mimeType: 'application/pdf' };
      if (action === 'view') await fileExporter.viewPdf(file);
      else if (action === 'share') await fileExporter.share(file);
      else if ((await fileExporter.saveToFiles(file)) === 'saved') showSuccess(t('bills.receipt.saved'));
    },
  });
}
