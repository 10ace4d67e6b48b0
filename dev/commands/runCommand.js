/** Runs `main`. A failure prints its message, and a signal runs the exit handlers. */
export async function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
  try {
    await main();
  } catch (error) {
    console.error(
      [error.message, error.cause?.message].filter(Boolean).join(': '),
    );
    process.exit(1);
  }
}

export function printAddresses(urlsByName) {
  const lines = Object.entries(urlsByName).map(
    ([name, url]) => `  ${name.padEnd(19)}${url}`,
  );
  console.log(
    ['', 'Dropline is running. Ctrl-C stops it.', '', ...lines, ''].join('\n'),
  );
}
