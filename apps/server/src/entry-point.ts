/** A problem that the person starting the program can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export async function waitForStopSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Runs `main` and then ends the process, with exit code 1 if `main` rejects. */
export async function runEntryPoint(main: () => Promise<void>): Promise<never> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
