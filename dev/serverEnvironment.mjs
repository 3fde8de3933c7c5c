import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const serverDirectory = fileURLToPath(new URL('../server', import.meta.url));

/** Returns the interpreter of the server's virtual environment, or throws advice on creating it. */
export function findServerPython() {
  const script = 'import sys, plusvalo, uvicorn; print(sys.executable)';
  const { error, status, stdout } = spawnSync('poetry', ['run', 'python', '-c', script], {
    cwd: serverDirectory,
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(
      'Poetry is not on PATH. Install it (pipx install poetry), then run: poetry -C server install',
    );
  }
  if (status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return stdout.trim();
}
