/** A staff action that the current state of the records does not allow. The office page shows `message`. */
export class OfficeError extends Error {
  constructor(
    readonly reason: string,
    message: string,
  ) {
    super(message);
  }
}
