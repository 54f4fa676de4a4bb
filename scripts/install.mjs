// Installs the dependencies unless they are already there and current.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const lockChangedAt = changedAt('package-lock.json');

if (changedAt('node_modules/.package-lock.json') <= lockChangedAt) {
  // An `npm pack` archive has no lock file.
  const command = lockChangedAt > 0 ? 'ci' : 'install';
  // Progress goes to stderr, since `npm run -s parse` prints its answers on stdout.
  const { status } = spawnSync(`npm ${command} --include=dev`, { shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
