import { getContentReportId, MINUTE_MS } from '@chaikha/domain';

import { createAuthoredFields } from './authored-fields';
import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { drawPackage } from './images/package';
import { drawPlants, drawSunset } from './images/scenes';
import type { Member, SeedContext } from './residents';

const COMMENT_INTERVAL_MS = 4 * MINUTE_MS;

interface DemoPost {
  id: string;
  author: Member;
  text: string;
  createdAt: number;
  photos?: Promise<Buffer>[];
  comments?: [author: Member, text: string][];
}

export async function seedFeed({ firestore, mali, anan, niran, fon, emma, somchai }: SeedContext): Promise<void> {
  async function seedPost({ id: postId, author, text, createdAt, photos = [], comments = [] }: DemoPost) {
    const { projectId } = author;
    const batch = firestore.batch();
    batch.create(firestore.doc(`posts/${postId}`), {
      ...createAuthoredFields(author, text, createdAt),
      projectId,
      photoKeys: await Promise.all(photos.map((photo) => author.uploadPhoto('post', photo))),
      commentCount: comments.length,
    });
    comments.forEach(([commenter, commentText], index) => {
      batch.create(firestore.doc(`comments/${postId}-comment-${index + 1}`), {
        ...createAuthoredFields(commenter, commentText, createdAt + (index + 1) * COMMENT_INTERVAL_MS),
        projectId,
        postId,
      });
    });
    await batch.commit();
  }

  const posts: DemoPost[] = [
    {
      id: 'post-boxes',
      author: niran,
      text: 'Moving boxes to give away, all in good shape. Pick up from tower B lobby.',
      createdAt: getTimeMinutesAgo(25),
      photos: [drawPackage('brown'), drawPackage('white')],
      comments: [
        [emma, 'Could I take three of the big ones?'],
        [niran, 'Sure, I will put your name on them.'],
        [fon, 'ขอใบเล็กสองใบนะคะ ขอบคุณค่ะ'],
        [mali, 'So kind of you, Niran.'],
      ],
    },
    {
      id: 'post-badminton',
      author: fon,
      text: 'เย็นนี้มีใครอยากตีแบดด้วยกันไหมคะ ขาดอีกหนึ่งคน',
      createdAt: getTimeMinutesAgo(130),
      comments: [
        [anan, 'ผมไปด้วยครับ กี่โมงดี'],
        [fon, 'หกโมงครึ่ง เจอกันที่ล็อบบี้ค่ะ'],
      ],
    },
    {
      id: 'post-sunset',
      author: mali,
      text: 'The river from the rooftop this evening. Worth the lift ride.',
      createdAt: getTimeOnDay(-1, '18:20'),
      photos: [drawSunset()],
      comments: [[emma, 'Beautiful! I did not know that we could go up there.']],
    },
    {
      id: 'post-advert',
      author: emma,
      text: 'Big discount on my friend’s skincare range, this week only. Message me to order!',
      createdAt: getTimeOnDay(-3, '21:05'),
    },
    {
      id: 'post-plants',
      author: somchai,
      text: 'แบ่งต้นไม้ให้เพื่อนบ้านครับ มารับได้ที่หน้าบ้าน 88/21',
      createdAt: getTimeOnDay(-2, '08:40'),
      photos: [drawPlants()],
    },
  ];
  await Promise.all(posts.map(seedPost));

  // Gives the office page a report to review.
  await firestore.doc(`contentReports/${getContentReportId('post', 'post-advert', niran.userId)}`).create({
    projectId: niran.projectId,
    targetType: 'post',
    targetId: 'post-advert',
    reporterId: niran.userId,
    reason: 'Spam or advertising',
    createdAt: new Date(getTimeOnDay(-2, '07:50')),
  });
}
