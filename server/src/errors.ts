/** A call that the server turns down. Its message is shown to the caller as it stands. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const invalidInput = (message: string) => new Refusal(400, 'invalid_input', message);
export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in to continue.');
export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);
export const notFound = (thing: string) =>
  new Refusal(404, 'not_found', `That ${thing} was not found.`);
/** What the caller may not see is refused just as what does not exist. */
export function found<Item>(item: Item | null | undefined, thing: string): Item {
  if (item === null || item === undefined) throw notFound(thing);
  return item;
}

export const rateLimited = (message = 'That was too fast. Wait a moment and try again.') =>
  new Refusal(429, 'rate_limited', message);

/** A fault in how the program was set up. It is printed as a plain message, without a trace. */
export class SetupError extends Error {}
