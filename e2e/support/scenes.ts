import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');
const requireModule = createRequire(__filename);

/** Every screen and sheet in every state: a name, and the steps that bring that state on screen. */
export const ALL_SCENES = readdirSync(SCENES_DIRECTORY).flatMap((file) =>
  Object.entries(requireModule(path.join(SCENES_DIRECTORY, file)).SCENES),
);
