import { type ChannelPreference, getChannelPreference, type NotificationKind } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { useIsOnline } from '@/api';
import { AppText, IconTile, ListRow, RowCard, SectionTitle, useIsCompactLayout, useToast } from '@/components';
import { useSession, useUserUpdater } from '@/session';
import { breakpoint, spacing, useColors } from '@/theme';

import { ICON_BY_KIND } from '../appearance';

interface ChannelSectionProps {
  field: keyof ChannelPreference;
  kinds: NotificationKind[];
  title: string;
  message: string;
}

/** One switch per kind. The user document's listener shows a change at once, and reverts one that is refused. */
export function ChannelSection({ field, kinds, title, message }: ChannelSectionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsCompactLayout(breakpoint.largeText);
  const toast = useToast();
  const isOnline = useIsOnline();
  const updateUser = useUserUpdater();
  const { notificationPreferences } = useSession().user;

  function savePreference(kind: NotificationKind, isEnabled: boolean) {
    const preference = { ...getChannelPreference(notificationPreferences, kind), [field]: isEnabled };
    updateUser({ [`notificationPreferences.${kind}`]: preference }).catch(toast.showError);
  }

  return (
    <>
      <SectionTitle title={title} />
      <AppText variant="caption" color="muted" style={{ marginTop: -spacing.sm }}>
        {message}
      </AppText>
      <RowCard>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            leading={!isLargeText && <IconTile icon={ICON_BY_KIND[kind]} size={36} />}
            title={t(`notifications.kind.${kind}`)}
            trailing={
              <Switch
                aria-label={`${title}: ${t(`notifications.kind.${kind}`)}`}
                color={colors.link}
                hitSlop={spacing.md}
                value={getChannelPreference(notificationPreferences, kind)[field]}
                disabled={!isOnline}
                onValueChange={(isEnabled) => savePreference(kind, isEnabled)}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}
