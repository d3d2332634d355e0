import { html } from '../pages/html';
import type { Page } from '../pages/send-page';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from './email-codes';

export type Wording = {
  title: string;
  tone: Page['tone'];
  introduction: string;
  note: string;
  /** Completes "Your code to ...". */
  purpose: string;
  confirmLabel: string;
};

const renderError = (error = '') => html`<p id="error" class="error" role="alert">${error}</p>`;

export const createEmailPage = (wording: Wording, email = '', error?: string): Page => ({
  title: wording.title,
  tone: wording.tone,
  art: 'razor',
  content: html`
    <p class="lead">${wording.introduction}</p>
    <form method="post" novalidate>
      <label for="email">Email address</label>
      <div class="field">
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="email"
          autocapitalize="none"
          spellcheck="false"
          aria-describedby="error"
          aria-invalid="${error !== undefined}"
          required
          autofocus
        />
      </div>
      ${renderError(error)}
      <button>Email me a code</button>
    </form>
    <p class="note">${wording.note}</p>
  `,
});

export const createCodePage = (
  wording: Wording,
  { email, startUrl, error }: { email: string; startUrl: string; error?: string },
): Page => ({
  title: 'Check your email',
  tone: wording.tone,
  art: 'envelope',
  content: html`
    <p class="lead">
      We sent a code to <b>${email}</b>. Enter it within ${CODE_LIFETIME_MINUTES} minutes to
      ${wording.purpose}.
    </p>
    <form method="post" novalidate>
      <label for="code">${CODE_LENGTH}-digit code</label>
      <div class="field">
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="error"
          aria-invalid="${error !== undefined}"
          required
          autofocus
        />
      </div>
      ${renderError(error)}
      <button>${wording.confirmLabel}</button>
    </form>
    <a class="button plain" href="${startUrl}">No email? Start again</a>
  `,
});

export const createExpiredPage = (startUrl: string): Page => ({
  title: 'That code is spent',
  tone: 'amber',
  art: 'blade',
  content: html`
    <p class="lead">It has expired, was already used, or was tried too many times.</p>
    <a class="button" href="${startUrl}">Get a new code</a>
  `,
});
