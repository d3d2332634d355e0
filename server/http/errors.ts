import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { html } from '../pages/html';
import { sendPage } from '../pages/send-page';

/** A failure whose `message` is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Sets the reply's status and logs a server-side failure. Returns the message for the client. */
export const reportError = (
  error: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const { statusCode = 500, message } = error;
  reply.code(statusCode);
  if (statusCode < 500) return message;
  request.log.error({ err: error }, 'Request failed');
  return error instanceof HttpError ? message : 'The server failed. Try again later.';
};

/** Answers a browser with a page, and any other client with JSON. */
export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
  const message = reportError(error, request, reply);
  if (!request.headers.accept?.includes('text/html')) return reply.send({ message });

  const text = error.validation ? 'This link is not valid. Go back and start again.' : message;
  return sendPage(reply, {
    title: 'That did not work',
    tone: 'coral',
    art: 'blade',
    content: html`<p class="lead">${text}</p>`,
  });
};
