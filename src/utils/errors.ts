/** An error that carries a sentence for the user beside the technical `message`. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(userMessage: string, message: string = userMessage) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.userMessage
    : 'Something went wrong. Please try again.';
}
