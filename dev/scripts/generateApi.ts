/** Generates server/openapi.yaml from the server's code, and the app's API types from that. */
import { execFileSync } from 'node:child_process';

import { PYTHON_PATH, ROOT_DIRECTORY } from './paths';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.generated.ts';

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

runCommand(PYTHON_PATH, [
  'server/manage.py',
  'spectacular',
  '--settings=tests.settings',
  '--validate',
  '--fail-on-warn',
  `--file=${SCHEMA_PATH}`,
]);
runCommand('npm', ['exec', '--no', '--', 'openapi-typescript', SCHEMA_PATH, '-o', TYPES_PATH]);
