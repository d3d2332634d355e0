import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openDatabase } from './database/open-database';
import { exitWithError } from './exit-with-error';
import { replaceFeedCards } from './feed/feed-cards';
import { parseFeedFile } from './feed/feed-file';
import { databaseSettingsSchema, readSettings } from './settings';

const publishFeed = async (filePath?: string) => {
  if (!filePath) throw new Error('Usage: npm run publish-feed --workspace server -- <file.json>');
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
  // npm runs a script in its workspace, and INIT_CWD is where the command was typed.
  const json = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const cards = parseFeedFile(json);

  const db = await openDatabase(DATABASE_URL, exitWithError);
  await replaceFeedCards(db, cards);
  await db.$client.end();
  console.log(`Cards published: ${cards.length}`);
};

publishFeed(process.argv[2]).catch(exitWithError);
