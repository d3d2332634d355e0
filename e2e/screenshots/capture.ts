import { test } from '../support/fixtures';
import { ALL_SCENES } from '../support/scenes';

/** Pictures decode, and list rows fill in, just after a scene's last step. */
const SETTLE_MS = 500;

for (const [name, showScene] of ALL_SCENES) {
  test(name, async ({ phone }, { project }) => {
    await showScene(phone);
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
