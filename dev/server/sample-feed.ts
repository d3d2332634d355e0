import type { Category, FeedCard } from '@third-pass/protocol';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { notLike } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyInstance } from 'fastify';
import { feedCards } from '../../server/database/schema';
import { replaceFeedCards } from '../../server/feed/feed-cards';
import { html } from '../../server/pages/html';
import { sendPage } from '../../server/pages/send-page';
import { getDrawing, STROKE_WIDTHS } from '../../src/components/line-art/drawings';
import { COLORS, type Color } from '../../src/theme/tokens';

type Sample = Pick<FeedCard, 'id' | 'kind' | 'title'> & { art: Category; color: Color };

const CARDS_PER_DAY = 2;

const SAMPLES: Sample[] = [
  { id: 'sample-slant', kind: 'video', title: 'Slant review', art: 'razor', color: 'mint' },
  { id: 'sample-fougere', kind: 'product', title: 'Winter fougère', art: 'splash', color: 'amber' },
  { id: 'sample-boar', kind: 'product', title: 'A 26 mm boar brush', art: 'brush', color: 'foam' },
  {
    id: 'sample-lather',
    kind: 'video',
    title: 'Bowl lathering in hard water',
    art: 'bowl',
    color: 'mint',
  },
];

const PLAY_BADGE = `
  <path d="M132 68h20v14h-20z" fill="${COLORS.mint}" /><path d="M139 71l8 4-8 4z" fill="${COLORS.ground}" />`;

const drawPicture = ({ kind, art, color }: Sample) => {
  const { outline, detail } = getDrawing(art);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90" width="640" height="360">
    <path d="M0 0h160v90H0z" fill="${COLORS.rule}" />
    <circle cx="80" cy="45" r="52" fill="${COLORS.ground}" />
    <g transform="translate(48 13)" fill="none" stroke="${COLORS[color]}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${outline}" stroke-width="${STROKE_WIDTHS.outline}" />
      <path d="${detail}" stroke-width="${STROKE_WIDTHS.detail}" />
    </g>
    ${kind === 'video' ? PLAY_BADGE : ''}
  </svg>`;
};

/** Serves each sample card's picture and the page that it links to. */
export const serveSampleFeed = (server: FastifyInstance) => {
  const content = html`<p class="lead">
    A sample card. A published one links to a shop or a video.
  </p>`;
  for (const sample of SAMPLES) {
    server.get(`/dev/feed/${sample.id}.svg`, (_request, reply) =>
      reply.type('image/svg+xml').send(drawPicture(sample)),
    );
    server.get(`/dev/feed/${sample.id}`, (_request, reply) =>
      sendPage(reply, { title: sample.title, art: 'razor', content }),
    );
  }
};

/** Publishes the samples with fresh dates, unless a developer has published a feed of their own. */
export const publishSampleFeed = async (databaseUrl: string, serverUrl: string) => {
  const cards = SAMPLES.map(({ id, kind, title }, index) => ({
    id,
    kind,
    title,
    imageUrl: `${serverUrl}/dev/feed/${id}.svg`,
    targetUrl: `${serverUrl}/dev/feed/${id}`,
    publishedAt: format(subDays(Date.now(), Math.floor(index / CARDS_PER_DAY)), 'yyyy-MM-dd'),
  }));
  const db = drizzle(databaseUrl);
  const ownCardCount = await db.$count(feedCards, notLike(feedCards.id, 'sample-%'));
  if (ownCardCount === 0) await replaceFeedCards(db, cards);
  await db.$client.end();
};
