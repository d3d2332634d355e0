import { html } from '../pages/html';
import type { Page } from '../pages/send-page';
import type { Settings } from '../settings';

export const createPrivacyPage = ({ OPERATOR_NAME, CONTACT_EMAIL }: Settings): Page => ({
  title: 'Privacy policy',
  content: html`
    <p class="lead">
      Third Pass is run by ${OPERATOR_NAME}. It has no analytics and no trackers, and we do not sell
      your data.
    </p>

    <h2>Without an account</h2>
    <p>
      Your den, shaves and photos stay on your phone. Once a day the app asks our server for the
      feed, and sends it only the date.
    </p>

    <h2>With an account</h2>
    <p>To back up your den and sync it between your phones, we keep:</p>
    <ul>
      <li>Your email address, to send you sign-in codes.</li>
      <li>Your items, shaves, blades, tags, notes and default blade threshold.</li>
      <li>Your photos. The app removes their location before it stores them.</li>
      <li>A scrambled form of your network address for up to two hours, to limit code requests.</li>
    </ul>

    <h2>Who else is involved</h2>
    <ul>
      <li>Our hosting and email providers handle this data on our behalf.</li>
      <li>Apple or Google takes the payment for Premium. We never see your payment details.</li>
      <li>
        The feed's pictures and links can come from other sites, which see your network address and
        have their own policies.
      </li>
    </ul>

    <h2>How long we keep it</h2>
    <p>
      Until you delete your account. An entry that you delete stays in your backup, marked as
      deleted, so that your other phones learn of it. Its photo is erased when your phone next
      syncs.
    </p>

    <h2>Your choices</h2>
    <p>
      Export your den and your shaves from Settings at any time. Deleting your account, in Settings
      or below, erases it from our server at once. Copies in our own backups go as those are
      replaced.
    </p>
    <p>For anything else, write to <b>${CONTACT_EMAIL}</b>.</p>
    <a class="button" href="/account/delete">Delete your account</a>
  `,
});
