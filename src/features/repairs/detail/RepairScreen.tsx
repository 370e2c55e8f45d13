import { REPAIR_STATUS_TRANSITIONS, type RepairRequest } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/api';
import {
  AppText,
  Button,
  CancellationButton,
  Card,
  HeaderOverlap,
  IconTile,
  Notice,
  PhotoGrid,
  QueryContent,
  ReasonCard,
  SectionTitle,
  TimeZoneNote,
} from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen, useSession } from '@/session';
import { spacing } from '@/theme';

import { useRepair } from '../queries';
import { getVisitTime, ICON_BY_CATEGORY } from '../repair-display';
import { RepairGate } from '../RepairGate';
import { RepairStatusLine } from '../RepairStatusLine';
import { RatingCard } from './RatingCard';
import { RepairTimeline } from './RepairTimeline';

function RepairDetails({ repair }: { repair: RepairRequest }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const visitTime = getVisitTime(repair);

  return (
    <>
      <HeaderOverlap>
        <Card style={styles.summary}>
          <View style={styles.heading}>
            <IconTile icon={ICON_BY_CATEGORY[repair.category]} size={56} />
            <View style={styles.headingText}>
              <AppText variant="title">{t(`repairs.category.${repair.category}`)}</AppText>
              <RepairStatusLine status={repair.status} caption={t(`repairs.location.${repair.location}`)} />
            </View>
          </View>
          <AppText selectable>{repair.description}</AppText>
        </Card>
      </HeaderOverlap>
      {visitTime !== null && (
        <Notice
          tone="info"
          title={t('repairs.visit', { time: formatDayAndTime(visitTime) })}
          message={t('repairs.detail.visitMessage')}
        />
      )}
      {repair.status === 'declined' && <ReasonCard reason={repair.timeline.at(-1)?.declineReason} />}
      {repair.status === 'done' && <RatingCard repair={repair} />}

      <SectionTitle title={t('repairs.detail.progress')} />
      <RepairTimeline repair={repair} />
      <TimeZoneNote />

      {repair.photoKeys.length > 0 && <SectionTitle title={t('repairs.detail.photos')} />}
      <PhotoGrid photoKeys={repair.photoKeys} />
    </>
  );
}

function RepairActions({ repair }: { repair: RepairRequest }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { callFunction } = useApi();
  const { formatShortDate } = useDateFormatter();
  const isCancellable = repair.userId === userId && REPAIR_STATUS_TRANSITIONS[repair.status].includes('cancelled');
  const text = t('repairs.detail.chatText', {
    date: formatShortDate(repair.createdAt),
    category: t(`repairs.category.${repair.category}`),
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="chatbubbles-outline"
        label={t('repairs.detail.askOffice')}
        onPress={() => router.navigate({ pathname: '/office-chat', params: { text } })}
      />
      {isCancellable && (
        <CancellationButton
          icon="construct-outline"
          labels={t('repairs.cancel', { returnObjects: true })}
          onCancel={() => callFunction('cancelRepairRequest', { repairId: repair.id })}
        />
      )}
    </>
  );
}

function RepairContent() {
  const { t } = useTranslation();
  const query = useRepair(useLocalSearchParams<{ repairId: string }>().repairId);
  return (
    <HomeDetailScreen
      title={t('repairs.detail.title')}
      updatedAt={query.updatedAt}
      footer={query.data && <RepairActions repair={query.data} />}
    >
      <QueryContent query={query}>{(repair) => <RepairDetails repair={repair} />}</QueryContent>
    </HomeDetailScreen>
  );
}

export function RepairScreen() {
  return (
    <RepairGate>
      <RepairContent />
    </RepairGate>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headingText: { flex: 1 },
});
