import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';
import { renderLineArt, type DrawingName } from './line-art';

export type Page = {
  title: string;
  tone?: 'mint' | 'amber' | 'coral';
  /** A page with art is a short, centred prompt. One without is a document. */
  art?: DrawingName;
  content: Html;
};

const renderPage = ({ title, tone = 'mint', art, content }: Page) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title} - Third Pass</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
        <script src="/assets/submit-once.js" defer></script>
      </head>
      <body>
        <header>Third Pass</header>
        <main class="${tone} ${art ? 'prompt' : 'document'}">
          ${art ? renderLineArt(art) : ''}
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
        </footer>
      </body>
    </html>`;

export const sendPage = (reply: FastifyReply, page: Page) =>
  reply.type('text/html; charset=utf-8').send(renderPage(page).markup);
