/**
 * Runs a server process. `start` resolves to the function that stops it, which SIGTERM and Ctrl-C
 * call. A start that fails ends the process with one line.
 */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  try {
    const stop = await start();
    await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
