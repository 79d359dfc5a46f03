import { installPackages } from './support/packages.mjs';
import { runExpo } from './support/run.mjs';
import { buildSpeech } from './support/webBuild.mjs';

installPackages();
if (process.argv.includes('--web')) buildSpeech();
runExpo(process.argv.slice(2));
