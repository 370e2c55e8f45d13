import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useIsOnline } from '@/api';
import {
  AppText,
  Avatar,
  Button,
  CharacterCounter,
  DiscardGuard,
  ErrorNotice,
  PhotoField,
  ScrollContent,
  Sheet,
  TextField,
} from '@/components';
import { useContentDraft } from '@/features/chat/composer/useContentDraft';
import { HomeDetailScreen, useHome, useSession } from '@/session';
import { radius, spacing } from '@/theme';

import { GuidelineList } from './GuidelineList';
import { usePostSubmission } from './usePostSubmission';

function UploadProgress({ uploadedCount, photoCount }: { uploadedCount: number; photoCount: number }) {
  const { t } = useTranslation();
  const label =
    uploadedCount < photoCount
      ? t('community.newPost.uploading', { number: uploadedCount + 1, total: photoCount })
      : t('community.newPost.publishing');
  return (
    <View style={styles.progress}>
      <AppText aria-live="polite" variant="caption" color="muted">
        {label}
      </AppText>
      <View aria-hidden>
        {/* Creating the post is the last step, and the running step counts as half done. */}
        <ProgressBar progress={(uploadedCount + 0.5) / (photoCount + 1)} style={styles.progressBar} />
      </View>
    </View>
  );
}

export function PostForm() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { projectName } = useHome();
  const isOnline = useIsOnline();
  const draft = useContentDraft('post');
  const { submit, error, isBusy, isDone, uploadedCount } = usePostSubmission(draft);
  const [areGuidelinesVisible, setAreGuidelinesVisible] = useState(false);

  const footer = (
    <>
      <CharacterCounter length={draft.text.length} />
      <ErrorNotice error={error} />
      {isBusy && draft.photoKeys.length > 0 && (
        <UploadProgress uploadedCount={uploadedCount} photoCount={draft.photoKeys.length} />
      )}
      <Button
        label={t('community.newPost.submit')}
        isLoading={isBusy}
        isDisabled={!isOnline || !draft.input}
        onPress={() => draft.input && submit(draft.input)}
      />
    </>
  );

  return (
    <HomeDetailScreen title={t('community.newPost.title')} footer={footer}>
      <ScrollContent>
        <View style={styles.author}>
          <Avatar name={user.displayName} />
          <View style={styles.authorText}>
            <AppText variant="bodyStrong">{user.displayName}</AppText>
            <AppText variant="caption" color="muted">
              {t('community.newPost.audience', { project: projectName })}
            </AppText>
          </View>
        </View>
        <View style={[styles.fields, isBusy && styles.lockedFields]}>
          <TextField
            multiline
            label={t('community.newPost.label')}
            placeholder={t('community.newPost.placeholder')}
            readOnly={isBusy}
            value={draft.text}
            onChangeText={(text) => draft.update({ text })}
          />
          <PhotoField photoKeys={draft.photoKeys} onChange={(photoKeys) => draft.update({ photoKeys })} />
        </View>
        <Button variant="text" label={t('community.guidelines.title')} onPress={() => setAreGuidelinesVisible(true)} />
      </ScrollContent>

      <Sheet
        isVisible={areGuidelinesVisible}
        title={t('community.guidelines.title')}
        onDismiss={() => setAreGuidelinesVisible(false)}
      >
        <GuidelineList />
      </Sheet>
      <DiscardGuard isEdited={draft.id !== undefined && !isDone} onDiscard={draft.discard} />
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorText: { flex: 1 },
  fields: { gap: spacing.md },
  lockedFields: { pointerEvents: 'none' },
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  progressBar: { height: 6, borderRadius: radius.full },
});
