import type { Context, DataContext } from '@certspar/server/context';
import type { Learner } from '@certspar/server/db/tables/accounts';
import { listConversations } from '@certspar/server/services/community/conversations';
import { saveUpload } from '@certspar/server/services/community/images';
import { sendMessage } from '@certspar/server/services/community/messages';
import { addComment, publishPost, setLiked } from '@certspar/server/services/community/posts';
import { sql } from 'kysely';
import sharp from 'sharp';
import { createDevTable } from '../devTables';

/** Which sample learner wrote it, how many minutes ago, and what. */
type Line = [learner: number, minutesAgo: number, text: string];

const POSTS: { post: Line; likes: number; comments?: Line[]; chart?: number[] }[] = [
  {
    post: [14, 1_900, '通勤電車で毎朝10問。今日で30日連続になりました。試験まであと3週間です。'],
    likes: 7,
  },
  {
    post: [7, 1_300, 'Passed Security+ this morning! Leaving the simulations until last paid off.'],
    likes: 16,
    comments: [
      [2, 1_280, 'Congratulations! How long did you study?'],
      [7, 1_260, 'Nine weeks, about 40 minutes a day. I never skipped the review queue.'],
    ],
  },
  {
    post: [0, 190, 'Six weeks of practice scores. Week 3 is where I met cryptography.'],
    chart: [52, 61, 48, 66, 74, 83],
    likes: 11,
    comments: [[12, 150, "I'm in my week 3 right now, so I needed to see this."]],
  },
  {
    post: [4, 45, 'I keep swapping RTO and RPO. Has anyone found a way to keep them apart?'],
    likes: 4,
    comments: [
      [
        11,
        38,
        'P is the point you go back to, so lost data. T is the time until you are up again.',
      ],
      [4, 30, 'Point looks back, time looks forward. Thank you!'],
    ],
  },
];

const GROUP_CHAT: Line[] = [
  [1, 95, 'Is anyone else sitting the exam this month?'],
  [5, 91, 'In two weeks. Security Operations is still my weakest section.'],
  [1, 88, "Same here, and it's the largest part of the exam."],
  [10, 52, 'Reading a few real firewall logs helped me more than any flashcard.'],
  [10, 51, 'Start with the denied connections and work out what each port is for.'],
  [5, 20, "Good idea. I'll try that tonight, then a few ranked battles."],
];

function drawScores(scores: number[]): Promise<Buffer> {
  const bars = scores.map((score, week) => {
    const [x, top] = [110 + week * 148, 460 - score * 4.4];
    return `<rect x="${x - 48}" y="${top}" width="96" height="${460 - top}" rx="12" fill="#1B7FA6"/>
      <text x="${x}" y="${top - 16}" font-size="36" font-weight="bold">${score}%</text>
      <text x="${x}" y="506" font-size="28">Week ${week + 1}</text>`;
  });
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="#E4ECF3"/>
    <g font-family="sans-serif" text-anchor="middle" fill="#1C2938">${bars.join('')}</g></svg>`;
  return sharp(Buffer.from(picture)).png().toBuffer();
}

/** True for only one of all the dev servers that ever start on this database. */
async function isFirstToSeed({ db }: DataContext): Promise<boolean> {
  await createDevTable(db, 'community_seeded', 'once boolean primary key');
  const { rows } = await sql`
    insert into dev.community_seeded values (true) on conflict do nothing returning once`.execute(
    db,
  );
  return rows.length > 0;
}

export async function seedCommunity(context: Context, learners: Learner[]): Promise<void> {
  if (!(await isFirstToSeed(context))) return;
  const { db, clock } = context;

  function cast([index, minutesAgo, text]: Line) {
    const author = learners[index];
    if (!author) throw new Error(`There is no sample learner ${index}.`);
    const now = () => new Date(clock.now().getTime() - minutesAgo * 60_000);
    return { author, text, earlier: { ...context, clock: { now } } };
  }

  for (const { post, likes, comments = [], chart } of POSTS) {
    const { author, text, earlier } = cast(post);
    const upload = chart && (await saveUpload(db, author.id, await drawScores(chart)));
    const { id } = await publishPost(earlier, author.id, { text, ...upload });
    for (const fan of learners.slice(-likes)) await setLiked(db, fan.id, id, true);
    for (const reply of comments.map(cast)) {
      await addComment(reply.earlier, reply.author.id, id, { text: reply.text });
    }
  }

  for (const { author, text, earlier } of GROUP_CHAT.map(cast)) {
    const [group] = (await listConversations(db, author)).items;
    if (group) await sendMessage(earlier, author.id, { conversationId: group.id, text });
  }
}
