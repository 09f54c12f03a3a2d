const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * Runs a command-line entry point that owns services. A stop signal resolves `interrupted` and
 * does not end the process, so that `main` can stop them. An error is printed without its stack.
 */
export async function runCommand(
  main: (interrupted: Promise<void>) => Promise<void>,
): Promise<never> {
  const interrupted = new Promise<void>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  });
  try {
    await main(interrupted);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
