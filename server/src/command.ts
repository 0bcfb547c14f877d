import path from 'node:path';

/** A failure that the operator can correct from its message alone, so it has no stack frames. */
export class OperatorError extends Error {
  override stack = this.toString();
}

/** Runs the body of a command-line entry point, and exits with status 1 if it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves against the directory where npm was run, since npm runs a workspace's script inside the workspace. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}
