import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type QueryResult, useIsOnline } from '@/api';
import { useErrorMessage } from '@/i18n';

import { CanOverlapHeaderContext, ScrollContent } from '../layout/ScreenFrame';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonDetail } from './Skeleton';

/** What stands in for a query that has no data: its error, the offline explanation, or `skeleton`. */
export function QueryPlaceholder({ query, skeleton }: { query: QueryResult<unknown>; skeleton: ReactNode }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  }
  if (isOnline) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.offline.noCacheTitle')}
      message={t('common.offline.noCacheMessage')}
    />
  );
}

/** Whether `query` has cached data whose listener has failed. */
export function isStale({ error, data }: QueryResult<unknown>): boolean {
  return error !== null && data !== undefined;
}

/** Shown above stale data. */
export function StaleDataNotice({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!isStale(query)) return null;
  return (
    <Notice
      tone="warning"
      title={t('common.refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.retry }}
    />
  );
}

export function GoneState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="unlink-outline"
      tone="neutral"
      title={t('common.gone.title')}
      message={t('common.gone.message')}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryResult<Data | null>;
  skeleton?: ReactNode;
  /** Omitted by a screen that renders another component once `query` has data. */
  children?(data: Data): ReactNode;
}

/** A screen's scrolling content in every state of `query`: first load, error, offline, gone and loaded. */
export function QueryContent<Data>({ query, skeleton = <SkeletonDetail />, children }: QueryContentProps<Data>) {
  const { data } = query;
  return (
    <ScrollContent>
      <StaleDataNotice query={query} />
      <CanOverlapHeaderContext value={!isStale(query)}>
        {data === undefined && <QueryPlaceholder query={query} skeleton={skeleton} />}
        {data === null && <GoneState />}
        {data !== undefined && data !== null && children?.(data)}
      </CanOverlapHeaderContext>
    </ScrollContent>
  );
}
