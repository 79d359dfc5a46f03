import { installPackages } from './support/packages.mjs';

installPackages();
// Imported only now, because the server needs one of those packages.
await import('./serve.mjs');
