/** Prints what `createOutput` returns. If it throws, prints the message without a stack trace and exits with 1. */
export async function runCommand(
  createOutput: () => string | Promise<string>
): Promise<void> {
  try {
    console.log(await createOutput());
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
