import { serializeError } from './http/logging';

export const describeError = (error: Error) => {
  const { message, code } = serializeError(error);
  // A failed connection to a host with several addresses has a code and an empty message.
  return message || code;
};

/** Ends a command with the reason alone, since a stack trace does not help an operator. */
export const exitWithError = (error: Error) => {
  console.error(describeError(error));
  process.exit(1);
};
