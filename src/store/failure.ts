import { RefusalError } from '../domain/errors';
import { PremiumRequiredError, type Capability } from '../domain/tier';
import type { System } from '../services/system/system';

/** An error in the serializable form that the store keeps. */
export type Failure =
  | { failure: 'refused'; message: string; field?: string }
  | { failure: 'premiumRequired'; capability: Capability }
  | { failure: 'unexpected' };

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' && error !== null && 'failure' in error;

/** Classifies `error`, and logs it if the app did not expect it. */
export const toFailure = (error: unknown, system: System): Failure => {
  if (isFailure(error)) return error;
  if (error instanceof RefusalError)
    return { failure: 'refused', message: error.message, field: error.field };
  if (error instanceof PremiumRequiredError)
    return { failure: 'premiumRequired', capability: error.capability };
  system.logError(error);
  return { failure: 'unexpected' };
};

/** The text to show for `error`: a refusal's own message, else `fallback`. */
export const getFailureMessage = (error: unknown, fallback: string) =>
  isFailure(error) && error.failure === 'refused' ? error.message : fallback;
