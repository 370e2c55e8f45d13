import { type Block, FORMER_RESIDENT_NAME } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Button, DetailScreen, ListRow, QueryList, SkeletonRows, useToast } from '@/components';
import { blockChangeQueued, useClientDispatch } from '@/store';
import { breakpoint } from '@/theme';

import { useBlocks } from './blocks';

function BlockedUserRow({ block: { blockedId, blockedName } }: { block: Block }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useClientDispatch();
  const name = blockedName === FORMER_RESIDENT_NAME ? t('moderation.formerResident') : blockedName;

  function unblockUser() {
    dispatch(blockChangeQueued({ blockedId, blockedName, isBlocked: false }));
    showSuccess(t('moderation.blockedUsers.done', { name }));
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      minInlineWidth={breakpoint.smallPhone}
      accessory={
        <Button
          variant="secondary"
          isCompact
          label={t('moderation.blockedUsers.unblock')}
          accessibilityLabel={t('moderation.blockedUsers.unblockUser', { name })}
          onPress={unblockUser}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <DetailScreen title={t('moderation.blockedUsers.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        header={!!query.data?.length && <AppText color="muted">{t('moderation.blockedUsers.explanation')}</AppText>}
        renderItem={(block) => <BlockedUserRow block={block} />}
        skeleton={<SkeletonRows rowCount={2} leadingSize={44} />}
        empty={{
          icon: 'ban-outline',
          title: t('moderation.blockedUsers.emptyTitle'),
          message: t('moderation.blockedUsers.emptyMessage'),
        }}
      />
    </DetailScreen>
  );
}
