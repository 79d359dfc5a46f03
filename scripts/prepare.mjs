// A package made by `npm pack`, or installed from a git address, carries the finished web build.
import { relative } from 'node:path';
import { installPackages } from './support/packages.mjs';
import { ROOT } from './support/run.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

// npm also runs this after installing the checkout's own packages, which needs no build.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isOwnInstall = !isPacking && relative(ROOT, process.env.npm_config_local_prefix ?? ROOT) === '';

if (!isOwnInstall) {
  installPackages();
  buildWebIfStale();
}
