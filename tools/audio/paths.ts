import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const AUDIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/audio');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'tools/.cache/audio');
export const MANIFEST_PATH = path.join(__dirname, 'manifest.json');
export const DICTIONARY_DIRECTORY =
  process.env.OPEN_JTALK_DICTIONARY ?? '/var/lib/mecab/dic/open-jtalk/naist-jdic';
