import { buildWebIfStale } from './support/webBuild.mjs';

buildWebIfStale();
console.log('The web build in dist/ is up to date.');
