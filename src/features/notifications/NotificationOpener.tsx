import type { Membership } from '@chaikha/domain';
import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelledNavigationCount, ConfirmationDialog } from '@/components';
import { useHome, useIsLocked, useSession } from '@/session';
import { homeSelected, useClientDispatch } from '@/store';

import { findNotificationHome, getNotificationHref, type PushPayload, pushPayloadSchema } from './links';
import { useReadActions } from './queries';

/** These follow the selected home. Any other screen holds one home's record or form. */
const SWITCHABLE_SEGMENTS = ['(tabs)', 'inbox'];

function TargetNavigation(props: { notification: PushPayload; home: Membership; onDone(): void }) {
  const { notification, home, onDone } = props;
  const dispatch = useClientDispatch();
  const { markRead } = useReadActions();
  const isHomeSelected = useHome().id === home.id;
  const segments: string[] = useSegments();
  const canOpen = isHomeSelected || segments.some((segment) => SWITCHABLE_SEGMENTS.includes(segment));

  const openTarget = useEffectEvent(() => {
    dispatch(homeSelected(home.id));
    router.navigate(getNotificationHref(notification));
    // After a failed write the notification is still unread, which the inbox shows.
    void Promise.allSettled([markRead([notification])]);
    onDone();
  });

  // The switch waits until the other home's screens have closed, because an edited form asks before it closes.
  useEffect(() => (canOpen ? openTarget() : router.dismissTo('/')), [canOpen, notification.id]);
  useEffect(() => cancelledNavigationCount.subscribe(onDone), [onDone]);

  return null;
}

interface NotificationOpenerProps {
  /** A tapped push's payload, or an inbox row. */
  payload: unknown;
  onDone(): void;
}

/** Mount it to follow a notification's link: it waits for unlock, switches to the item's home and opens the item. */
export function NotificationOpener({ payload, onDone }: NotificationOpenerProps) {
  const { t } = useTranslation();
  const { userId, memberships } = useSession();
  const selectedHome = useHome();
  const isLocked = useIsLocked();
  if (isLocked) return null;

  const notification = pushPayloadSchema.safeParse(payload).data;
  const isReadable = notification?.userId === userId;
  const home = isReadable ? findNotificationHome(notification, [selectedHome, ...memberships]) : undefined;
  if (notification && home) return <TargetNavigation notification={notification} home={home} onDone={onDone} />;

  return (
    <ConfirmationDialog
      isVisible
      icon="unlink-outline"
      title={t(isReadable ? 'notifications.link.endedHomeTitle' : 'notifications.link.malformedTitle')}
      message={t(isReadable ? 'notifications.link.endedHomeMessage' : 'notifications.link.malformedMessage')}
      confirmLabel={t('common.ok')}
      cancelLabel={null}
      onConfirm={onDone}
      onDismiss={onDone}
    />
  );
}
