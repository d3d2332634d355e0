import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SIZES } from '../../src/theme/tokens';

const CONTROL_SELECTOR =
  'button, input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]';

const listSmallControls = (page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      SIZES.target,
    );

/** Fails on a serious or critical axe-core finding, and on a control under 44 px. */
export const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings, 'axe-core findings').toEqual([]);
  expect(await listSmallControls(page), 'controls under 44 px').toEqual([]);
};
