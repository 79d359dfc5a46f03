import { installPackages } from './support/packages.mjs';
import { fail } from './support/run.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

const [folder = '', ...extra] = process.argv.slice(2);
if (extra.length > 0 || !/^(\/[\w.~-]+)*\/?$/.test(folder)) {
  fail('Usage: npm run build:web [-- /folder]\nName a folder if the host will not serve the app from its root.');
}
const basePath = folder.replace(/\/$/, '');

installPackages();
buildWebIfStale(basePath);
console.log(`The web build in dist/ is up to date, to be served at ${basePath}/`);
