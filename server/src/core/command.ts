import { redactError } from './logger.ts';

/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

/** Runs the body of a command-line entry point and exits with status 1 if it throws. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : redactError(error));
    process.exit(1);
  }
}
