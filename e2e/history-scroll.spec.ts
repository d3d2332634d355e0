import { getInstantDaysAgo, getShaveCards, PREMIUM, saveShave } from './support/den';
import { expect, test } from './support/fixtures';

const MAX_RENDERED_ROWS = 40;

/** Scrolls down until the heading of the month that began about half a year ago is in view. */
const scrollBackHalfAYear = async (phone) => {
  const date = new Date(getInstantDaysAgo(180));
  const heading = phone.getByRole(
    'heading',
    date.toLocaleDateString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' }),
  );
  await phone.openApp({ size: 'sample', device: PREMIUM });
  await phone.tapTab('History');
  await getShaveCards(phone).first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await heading.count()).toBe(1);
  }).toPass({ intervals: [0] });
  await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return heading;
};

test('a long history renders only the rows near the screen', async ({ phone }) => {
  await scrollBackHalfAYear(phone);
  expect(await getShaveCards(phone).count()).toBeLessThan(MAX_RENDERED_ROWS);
});

test('History keeps its scroll position through an edit', async ({ phone }) => {
  const heading = await scrollBackHalfAYear(phone);
  await heading.locator('xpath=ancestor::*[.//button][1]').getByRole('button').click();
  await phone.tapButton('Edit');
  await phone.fillField('Notes', 'Smooth');
  await saveShave(phone);
  await phone.tapButton('Back');
  await phone.tapButton('Dismiss');
  await expect(heading).toBeInViewport();
});
