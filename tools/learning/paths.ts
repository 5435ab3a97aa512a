import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const PACKAGES_DIRECTORY = path.resolve(__dirname, '../node_modules');
export const SOURCE_DIRECTORY = path.resolve(__dirname, 'source');
/** Holds `edict` and `kanjidic2.xml.gz`. The default is where Debian installs them. */
export const EDRDG_DIRECTORY = process.env.EDRDG_DIRECTORY ?? '/usr/share/edict';
