import { convertToSatang, formatBaht } from '@chaikha/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components';

/** The accessory of a row: an amount in baht, and its status chip. */
export function AmountColumn({ baht, children }: { baht: number; children?: ReactNode }) {
  return (
    <>
      <AppText variant="bodyStrong">{formatBaht(convertToSatang(baht))}</AppText>
      {children}
    </>
  );
}
