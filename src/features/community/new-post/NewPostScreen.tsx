import { useTranslation } from 'react-i18next';

import { Button, FormIntro, ScrollContent } from '@/components';
import { HomeDetailScreen } from '@/session';
import { promptAnswered, useClientDispatch, useClientSelector } from '@/store';

import { GuidelineList } from './GuidelineList';
import { PostForm } from './PostForm';

export function NewPostScreen() {
  const { t } = useTranslation();
  const dispatch = useClientDispatch();
  const hasAcceptedGuidelines = useClientSelector((state) => state.answeredPrompts.communityGuidelines);
  if (hasAcceptedGuidelines) return <PostForm />;

  return (
    <HomeDetailScreen
      title={t('community.newPost.title')}
      footer={
        <Button
          label={t('community.guidelines.accept')}
          onPress={() => dispatch(promptAnswered('communityGuidelines'))}
        />
      }
    >
      <ScrollContent>
        <FormIntro
          icon="people-outline"
          title={t('community.guidelines.title')}
          message={t('community.guidelines.introduction')}
        />
        <GuidelineList />
      </ScrollContent>
    </HomeDetailScreen>
  );
}
