import { randomUUID } from 'node:crypto';
import { createEmail, enterMailedCode, openServerPage, submitEmail } from '../support/account';
import { expect } from '../support/fixtures';

const expectHeading = (phone, heading) => expect(phone.getByRole('heading', heading)).toBeVisible();

const createPageScene = (heading, path?) => async (phone) => {
  await openServerPage(phone, path);
  await expectHeading(phone, heading);
};

export const SCENES = {
  'page-sign-in': createPageScene('Sign in'),
  'page-sign-in-failed': async (phone) => {
    await openServerPage(phone);
    await submitEmail(phone.page, 'shaver@');
    await expect(phone.getText('Enter a valid email address.')).toBeVisible();
  },
  'page-code': async (phone) => {
    await openServerPage(phone);
    await enterMailedCode(phone.page, createEmail());
    await expectHeading(phone, 'Check your email');
  },
  'page-code-spent': createPageScene('That code is spent', `/account/delete/${randomUUID()}`),
  'page-invalid-link': createPageScene('That did not work', '/auth/authorize'),
  'page-delete-account': createPageScene('Delete your account', '/account/delete'),
  'page-account-deleted': async (phone) => {
    await openServerPage(phone, '/account/delete');
    await enterMailedCode(phone.page, createEmail());
    await phone.tapButton('Delete my account');
    await expectHeading(phone, 'Account deleted');
  },
  'page-privacy': createPageScene('Privacy policy', '/privacy'),
  'page-terms': createPageScene('Terms of use', '/terms'),
};
