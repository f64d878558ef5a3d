/** Longer than a system dialog takes to appear and cover the button that opened it. */
const PRESENTATION_TIMEOUT_MS = 1000;

/**
 * Waits for a native call whose promise can stay pending after its dialog has closed. Rejects if
 * the dialog fails to open; an outcome after `PRESENTATION_TIMEOUT_MS` is ignored.
 */
export async function waitForPresentation(dialogResult: Promise<unknown>): Promise<void> {
  await Promise.race([
    dialogResult,
    new Promise((resolve) => setTimeout(resolve, PRESENTATION_TIMEOUT_MS)),
  ]);
}

/** Expo derives `code` from the class name of the native exception. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}
