import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { difference, range, sumBy, uniq } from 'es-toolkit';

import kanaJson from '@/content/kana.json';
import phrasesJson from '@/content/phrases.json';
import {
  getClipPath,
  getKanaClipId,
  getNumberClipId,
  getPhraseClipId,
} from '@/services/content/clips';
import { SPEEDS, VOICES } from '@/services/content/identifiers';
import { kanaSchema, phraseSchema, type NumberSlot } from '@/services/content/schemas';

const AUDIO_DIRECTORY = path.resolve(__dirname, '../../assets/audio');
const MAX_TOTAL_BYTES = 22_000_000;
const MIN_DURATION_MS = 250;

/** Constants of MPEG-2 Layer III at 24 kHz. */
const FRAME_MS = 24;
const BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Selects the sync word, version, layer, sample rate and channel mode of a frame header. */
const FORMAT_MASK = 0xfffe0cc0;
const MONO_24_KHZ_FORMAT = 0xfff204c0;

function listNumberClipIds({ unit, min, max, step }: NumberSlot): string[] {
  return range(min, max + 1, step).map((value) => getNumberClipId(unit, value));
}

function listVariantPaths(clipId: string): string[] {
  return VOICES.flatMap((voice) => SPEEDS.map((speed) => getClipPath(clipId, voice, speed)));
}

function readClip(clipPath: string): Buffer {
  return readFileSync(path.join(AUDIO_DIRECTORY, clipPath));
}

/** Throws unless the file consists entirely of mono 24 kHz MP3 frames. */
function measureDurationMs(clipPath: string): number {
  const data = readClip(clipPath);
  let durationMs = 0;
  let offset = 0;
  while (offset < data.length) {
    const header = data.readUInt32BE(offset);
    const bitrateKbps = BITRATES_KBPS[(header >>> 12) & 0xf];
    if ((header & FORMAT_MASK) >>> 0 !== MONO_24_KHZ_FORMAT || !bitrateKbps) {
      throw new Error(`${clipPath} has no mono 24 kHz MP3 frame at offset ${offset}`);
    }
    const paddingBytes = (header >>> 9) & 1;
    offset += (bitrateKbps * FRAME_MS) / 8 + paddingBytes;
    durationMs += FRAME_MS;
  }
  return durationMs;
}

/** Mirrors the name that Metro gives an asset in Android's `res/raw` directory. */
function getAndroidResourceName(clipPath: string): string {
  return `audio/${clipPath}`
    .replace(/\.mp3$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

const phrases = phraseSchema.array().parse(phrasesJson);
const kana = kanaSchema.array().parse(kanaJson);
const clipIds = uniq([
  ...phrases.map(({ id }) => getPhraseClipId(id)),
  ...phrases.flatMap(({ numberSlot }) => (numberSlot ? listNumberClipIds(numberSlot) : [])),
  ...kana.map(({ soundId }) => getKanaClipId(soundId)),
]);
const expectedPaths = clipIds.flatMap(listVariantPaths);
const actualPaths = readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((entry) => statSync(path.join(AUDIO_DIRECTORY, entry)).isFile())
  .map((entry) => entry.replaceAll(path.sep, '/'));

describe('bundled audio', () => {
  it('has every phrase, number and kana in both voices and speeds', () => {
    expect(difference(expectedPaths, actualPaths)).toEqual([]);
  });

  it('has no orphan files', () => {
    expect(difference(actualPaths, expectedPaths)).toEqual([]);
  });

  it('stores each clip as a mono 24 kHz MP3 of at least 250 ms', () => {
    const shortPaths = actualPaths.filter(
      (clipPath) => measureDurationMs(clipPath) < MIN_DURATION_MS,
    );
    expect(shortPaths).toEqual([]);
  });

  it('has different data in the four variants of a clip', () => {
    const duplicatedIds = clipIds.filter((clipId) => {
      const variants = listVariantPaths(clipId).map((clipPath) =>
        readClip(clipPath).toString('base64'),
      );
      return uniq(variants).length < variants.length;
    });
    expect(duplicatedIds).toEqual([]);
  });

  it.each(VOICES)('makes each slow %s clip longer than its normal clip', (voice) => {
    const failingIds = clipIds.filter(
      (clipId) =>
        measureDurationMs(getClipPath(clipId, voice, 'slow')) <=
        measureDurationMs(getClipPath(clipId, voice, 'normal')),
    );
    expect(failingIds).toEqual([]);
  });

  it('totals at most 22 MB', () => {
    const totalBytes = sumBy(actualPaths, (clipPath) => readClip(clipPath).length);
    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });

  it('gives each clip a unique Android resource name', () => {
    const names = expectedPaths.map(getAndroidResourceName);
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });
});
