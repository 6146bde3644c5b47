/** An error in a learner's input. Its message is written for the learner and shown inline. */
export class InputError extends Error {}

export type InputResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Converts an InputError thrown by `read` into a result. Other errors propagate. */
export function catchInputError<Value>(read: () => Value): InputResult<Value> {
  try {
    return { ok: true, value: read() };
  } catch (error) {
    if (error instanceof InputError) {
      return { ok: false, message: error.message };
    }
    throw error;
  }
}
