import type { FastifyRequest } from 'fastify';

/** The route's pattern stands in for the URL, whose path and query can hold sign-in values. */
export const serializeRequest = ({ method, routeOptions }: FastifyRequest) => ({
  method,
  url: routeOptions.url,
});

const getRootCause = (error: Error): Error & { code?: string } =>
  error.cause ? getRootCause(error.cause as Error) : error;

/** Only the root cause is kept, because Drizzle's wrapper quotes the query's parameters. */
export const serializeError = (error: Error) => {
  const { name, code, message, stack = '' } = getRootCause(error);
  return { type: name, code, message, stack };
};
