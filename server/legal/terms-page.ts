import { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES } from '@third-pass/protocol';
import { html } from '../pages/html';
import type { Page } from '../pages/send-page';
import type { Settings } from '../settings';

export const createTermsPage = (settings: Settings): Page => ({
  title: 'Terms of use',
  content: html`
    <p class="lead">
      Third Pass is provided by ${settings.OPERATOR_NAME}. By using it, you agree to these terms.
    </p>

    <h2>Your den is yours</h2>
    <p>
      You keep all rights to what you enter and photograph. You allow us to store it and to send it
      to your phones, and nothing more.
    </p>

    <h2>Your account</h2>
    <ul>
      <li>An account is optional. Anyone who can read your email can sign in to it.</li>
      <li>
        It backs up ${settings.PHOTO_QUOTA_MB.toLocaleString('en-US')} MB of photos, each of
        ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB at most.
      </li>
      <li>We may close an account that stores unlawful content or disrupts the service.</li>
    </ul>

    <h2>Premium</h2>
    <ul>
      <li>The App Store or Google Play bills it, at the price shown before you subscribe.</li>
      <li>
        It renews until you cancel it in that store, which also handles refunds. Deleting the app or
        your account does not cancel it.
      </li>
      <li>When it ends, all that you have logged stays yours to view, edit and export.</li>
    </ul>

    <h2>What we do not promise</h2>
    <p>
      Third Pass is provided as it is, and sync may be unavailable at times. A blade count is only a
      guide: judge a blade by how it shaves. We do not run the sites that the feed links to. As far
      as the law allows, we are not liable for indirect loss. Your rights as a consumer are not
      affected.
    </p>

    <h2>Changes and contact</h2>
    <p>
      We publish any change to these terms on this page. Write to
      <b>${settings.CONTACT_EMAIL}</b> with any question.
    </p>
  `,
});
