import { FEED_CARD_KINDS, RECORD_KINDS, type Preferences } from '@third-pass/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const createUserIdColumn = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

const createTimeColumn = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  preferences: jsonb('preferences').$type<Preferences>(),
  /** The highest `sequence` among the user's records. */
  lastSequence: bigint('last_sequence', { mode: 'number' }).notNull().default(0),
  lastCommitId: uuid('last_commit_id'),
  createdAt: createTimeColumn('created_at').defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: createTimeColumn('expires_at'),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  expiresAt: createTimeColumn('expires_at'),
});

/** OAuth authorization codes: proof of a verified address, which the app exchanges for a session. */
export const grants = pgTable('grants', {
  codeHash: text('code_hash').primaryKey(),
  email: text('email').notNull(),
  codeChallenge: text('code_challenge').notNull(),
  redirectUri: text('redirect_uri').notNull(),
  expiresAt: createTimeColumn('expires_at'),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  requestCount: integer('request_count').notNull(),
  expiresAt: createTimeColumn('expires_at'),
});

/** The latest version of each record, soft-deleted ones included. */
export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    id: text('id').notNull(),
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    /** JSON as text, because jsonb refuses the escapes of NUL and of a lone surrogate. */
    json: text('json').notNull(),
    /** Null once the record is deleted. */
    photoKey: text('photo_key'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    uniqueIndex('records_by_sequence').on(table.userId, table.sequence),
    index('records_by_photo')
      .on(table.userId, table.photoKey)
      .where(sql`photo_key is not null`),
  ],
);

/** A random id for each sync that wrote records. A restored dump lacks the later ones. */
export const commits = pgTable(
  'commits',
  { userId: createUserIdColumn(), id: uuid('id').notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const photos = pgTable(
  'photos',
  {
    userId: createUserIdColumn(),
    key: text('key').notNull(),
    bytes: bytea('bytes').notNull(),
    uploadedAt: createTimeColumn('uploaded_at'),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const feedCards = pgTable('feed_cards', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: FEED_CARD_KINDS }).notNull(),
  title: text('title').notNull(),
  imageUrl: text('image_url').notNull(),
  targetUrl: text('target_url').notNull(),
  publishedAt: date('published_at').notNull(),
  /** The card's index in the published file, which orders the cards of one day. */
  position: integer('position').notNull(),
});
