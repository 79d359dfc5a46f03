import { installPackages } from './support/packages.mjs';
import { runExpo } from './support/run.mjs';

installPackages();
runExpo(process.argv.slice(2));
