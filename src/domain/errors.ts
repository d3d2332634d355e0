/** An action declined its input. `message` is shown to the user, beside `field` when a form has one. */
export class RefusalError extends Error {
  override name = 'RefusalError';

  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
