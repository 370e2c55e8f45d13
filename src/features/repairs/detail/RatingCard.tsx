import { MAX_REPAIR_RATING, type RepairRequest } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi, useIsOnline } from '@/api';
import { AppText, Card, ErrorNotice, Icon, Touchable, useToast } from '@/components';
import { useSession } from '@/session';
import { size, spacing } from '@/theme';

const RATINGS = Array.from({ length: MAX_REPAIR_RATING }, (_, index) => index + 1);

/** The requester rates a finished repair; a housemate only sees the rating. */
export function RatingCard({ repair }: { repair: RepairRequest }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  const isRequester = useSession().userId === repair.userId;

  const mutation = useMutation({
    mutationFn: (rating: number) => callFunction('rateRepairRequest', { repairId: repair.id, rating }),
    onSuccess: () => showSuccess(t('repairs.rating.saved')),
  });
  if (!isRequester && !repair.rating) return null;

  const title = t(isRequester ? 'repairs.rating.question' : 'repairs.rating.title');
  const shownRating = (mutation.isPending ? mutation.variables : repair.rating) ?? 0;
  // The stored rating shows the commit even when the response was lost.
  const error = mutation.variables === repair.rating ? null : mutation.error;

  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <View
          role="radiogroup"
          aria-label={title}
          style={[styles.stars, (!isOnline || mutation.isPending) && styles.inactive]}
        >
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('repairs.rating.stars', { rating, limit: MAX_REPAIR_RATING })}
              aria-checked={rating === shownRating}
              disabled={!isRequester || !isOnline || mutation.isPending}
              onPress={() => mutation.mutate(rating)}
              style={styles.star}
            >
              {rating <= shownRating ? (
                <Icon name="star" size={32} />
              ) : (
                <Icon name="star-outline" size={32} color="fieldBorder" />
              )}
            </Touchable>
          ))}
        </View>
        {isRequester && (
          <AppText variant="caption" color="muted" align="center">
            {t(repair.rating ? 'repairs.rating.changeHint' : 'repairs.rating.hint')}
          </AppText>
        )}
      </Card>
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row', gap: spacing.xs },
  inactive: { opacity: 0.5 },
  star: { width: size.touchTarget, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
