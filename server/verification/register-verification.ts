import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { HttpError, reportError } from '../http/errors';
import { sendPage } from '../pages/send-page';
import { CODE_LENGTH, findRecipient, redeemCode, sendCode } from './email-codes';
import {
  createCodePage,
  createEmailPage,
  createExpiredPage,
  type Wording,
} from './verification-pages';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const codeSchema = z
  .string()
  .transform((code) => code.replace(/\D/g, ''))
  .pipe(z.string().length(CODE_LENGTH));

const parseField = (schema: z.ZodType<string>, value: string, errorMessage: string) => {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new HttpError(400, errorMessage);
  return parsed.data;
};

type EmailRoute = { Body: { email: string } };
type CodeRoute = { Params: { codeId: string }; Body: { code: string } };

type Flow<Query> = {
  path: string;
  querySchema: z.ZodType<Query>;
  wording: Wording;
  onVerified(email: string, query: Query, reply: FastifyReply): Promise<unknown>;
};

/** Adds two pages that prove who owns an address: it is entered at `path`, its code at `path/:codeId`. */
export const registerVerification = <Query extends Record<string, string>>(
  server: FastifyInstance,
  context: Context,
  { path, querySchema: querystring, wording, onVerified }: Flow<Query>,
) => {
  const codePath = `${path}/:codeId`;
  const params = z.object({ codeId: z.uuid() });

  const buildUrl = (pathname: string, { query }: FastifyRequest) =>
    [pathname, new URLSearchParams(query as Query).toString()].filter(Boolean).join('?');
  const getOrigin = (request: FastifyRequest) => ({
    ip: request.ip,
    scope: buildUrl(path, request),
  });

  const sendCodePage = async (
    request: FastifyRequest<CodeRoute>,
    reply: FastifyReply,
    error?: string,
  ) => {
    const startUrl = buildUrl(path, request);
    const email = await findRecipient(context, request.params.codeId);
    if (email === undefined) return sendPage(reply.code(410), createExpiredPage(startUrl));
    return sendPage(reply, createCodePage(wording, { email, startUrl, error }));
  };

  const submitEmail = async (request: FastifyRequest<EmailRoute>, reply: FastifyReply) => {
    try {
      const email = parseField(emailSchema, request.body.email, 'Enter a valid email address.');
      const { purpose } = wording;
      const codeId = await sendCode(context, { ...getOrigin(request), email, purpose });
      // A phone may reload the tab on return from the mail app, which must not send a second code.
      return reply.redirect(buildUrl(`${path}/${codeId}`, request), 303);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const message = reportError(error, request, reply);
      return sendPage(reply, createEmailPage(wording, request.body.email, message));
    }
  };

  const submitCode = async (request: FastifyRequest<CodeRoute>, reply: FastifyReply) => {
    try {
      const code = parseField(codeSchema, request.body.code, `Enter all ${CODE_LENGTH} digits.`);
      const email = await redeemCode(context, { ...getOrigin(request), ...request.params, code });
      return onVerified(email, request.query as Query, reply);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return sendCodePage(request, reply, reportError(error, request, reply));
    }
  };

  server.get(path, { schema: { querystring } }, (_request, reply) =>
    sendPage(reply, createEmailPage(wording)),
  );
  server.post(
    path,
    { schema: { querystring, body: z.object({ email: z.string() }) } },
    submitEmail,
  );
  server.get<CodeRoute>(codePath, { schema: { querystring, params } }, (request, reply) =>
    sendCodePage(request, reply),
  );
  server.post(
    codePath,
    { schema: { querystring, params, body: z.object({ code: z.string() }) } },
    submitCode,
  );
};
