import { runAction } from '../api.js';
import { createCaption, createCard, createPhotos, createRow, createText } from '../components.js';
import { formatEnumValue, formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

function createContentRow(target, content, reports = []) {
  const needsReview = reports.some((report) => !report.reviewedAt);
  const restoreButton = createFormButton({
    label: content.hidden ? 'Restore' : 'Keep visible',
    description: 'Neighbours can see it, and its reports so far no longer count towards hiding it.',
    onSubmit: () => runAction('restoreContent', target).then(() => 'The content is visible.'),
  });
  const hideButton = createFormButton({
    label: content.hidden ? 'Keep hidden' : 'Hide',
    variant: 'danger',
    description: 'Only its author can see it. You can restore it later.',
    onSubmit: () => runAction('hideContent', target).then(() => 'The content is hidden.'),
  });

  return createRow({
    leading: createPhotos(content.photoKeys),
    title: content.authorName,
    status: content.hidden ? 'hidden' : needsReview && 'to_review',
    caption: `${formatEnumValue(target.targetType)} · ${formatTime(content.createdAt)}`,
    details: [createText(content.text), ...reports.map((report) => createCaption(`Reported: ${report.reason}`))],
    actions: [(needsReview || content.hidden) && restoreButton, (needsReview || !content.hidden) && hideButton],
  });
}

export function renderModeration({ reportedItems, posts }, { projectId }) {
  return [
    createCard({
      title: 'Reported',
      rows: reportedItems.map(({ content, reports }) =>
        createContentRow(
          { projectId, targetType: reports[0].targetType, targetId: reports[0].targetId },
          content,
          reports,
        ),
      ),
      emptyText: 'Nothing has been reported.',
    }),
    createCard({
      title: 'Feed',
      rows: posts.map((post) => createContentRow({ projectId, targetType: 'post', targetId: post.id }, post)),
      emptyText: 'No posts yet.',
    }),
  ];
}
