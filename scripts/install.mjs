import { installPackages } from './support/packages.mjs';

installPackages();
