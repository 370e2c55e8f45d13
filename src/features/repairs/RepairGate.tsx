import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoneState, QueryContent } from '@/components';
import { HomeDetailScreen, useHome, useProject } from '@/session';

/** Renders a repair screen only in a project with `isRepairEnabled`, since a link can open any route. */
export function RepairGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const query = useProject(useHome());
  if (query.data?.isRepairEnabled) return children;

  return (
    <HomeDetailScreen title={t('repairs.title')}>
      <QueryContent query={query}>{() => <GoneState />}</QueryContent>
    </HomeDetailScreen>
  );
}
