import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { ALL_SCENES } from './support/scenes';

// Controls are tightest on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

for (const [name, showScene] of ALL_SCENES) {
  test(`${name} has no serious axe-core finding and no control under 44 px`, async ({ phone }) => {
    await showScene(phone);
    await expectAccessible(phone.page);
  });
}
