import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** The choices named on the command line, or all of them if it names none. */
export function chooseByArguments(choices) {
  const named = process.argv.slice(2);
  const unknown = named.find((name) => !choices.includes(name));
  if (unknown) fail(`There is no "${unknown}". Choose from: ${choices.join(', ')}.`);
  return named.length > 0 ? named : choices;
}

/** Runs a program in the project's root. If it fails, so does this process. */
export function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) fail(`Failed: ${[program, ...args].join(' ')}${error ? `\n${error.message}` : ''}`);
}

/** Runs an installed package's command through Node, which needs neither a shell nor npm's PATH. */
export function runTool(name, args, env) {
  const { bin } = readJson('node_modules', name, 'package.json');
  const script = typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]);
  run(process.execPath, [join('node_modules', name, script), ...args], { env });
}

/** Expo's command line, with its version look-ups and telemetry off. */
export const runExpo = (args, env) => runTool('expo', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env });
