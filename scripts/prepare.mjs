// A package made by `npm pack`, or installed from a git address, carries the finished web build.
import { relative } from 'node:path';
import { installPackages } from './support/packages.mjs';
import { fail, ROOT } from './support/run.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

// In this case npm links the command to a temporary clone, which it then deletes.
const isGlobalFromGit = process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_;
if (isGlobalFromGit && process.env.npm_config_install_links !== 'true') {
  fail('To install globally from a git address, add --install-links: npm install -g --install-links ADDRESS');
}

// npm also runs this after installing the checkout's own packages, which needs no build.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isOwnInstall = !isPacking && relative(ROOT, process.env.npm_config_local_prefix ?? ROOT) === '';

if (!isOwnInstall) {
  installPackages();
  buildWebIfStale();
}
