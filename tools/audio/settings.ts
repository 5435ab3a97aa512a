import type { Speed, Voice } from '@/services/content/identifiers';

/** Increment after a code change that alters the audio, to invalidate every synthesized clip. */
export const PIPELINE_VERSION = 2;

/** Analysis parameters that both HTS voices were trained with. */
export const VOICE_FORMAT = {
  sampleRate: 48000,
  framePeriod: 240,
  frameMs: 5,
  cepstrumOrder: 34,
  allPassConstant: 0.55,
  lowPassTapCount: 31,
};

export const OUTPUT_FORMAT = { sampleRate: 24000, bitrate: '40k', speechLevelDb: -16 };

export interface VoiceSettings {
  voiceFile: string;
  postfilter: number;
  /** Weight of the spectrum's global variance (GV). */
  spectrumVarianceWeight: number;
  durationScale: number;
  /** Moves the predicted contour into the range of the tones. */
  pitchShiftSemitones: number;
  /** Pitch of a tone of 0 semitones. */
  basePitchHz: number;
  /** Starting pitch of a lone kana. */
  kanaPitchHz: number;
  /** SoX effects that balance the voice for a phone speaker. */
  equalizer: string;
}

export interface SpeedSettings {
  /** Duration factor of vowels, ん, っ and pauses. */
  vowelScale: number;
  consonantScale: number;
}

export type SynthesisSettings = VoiceSettings & SpeedSettings;

export const VOICE_SETTINGS: Record<Voice, VoiceSettings> = {
  female: {
    voiceFile: 'mei_normal.htsvoice',
    postfilter: 0,
    spectrumVarianceWeight: 1,
    durationScale: 1,
    pitchShiftSemitones: -4,
    basePitchHz: 205,
    kanaPitchHz: 280,
    equalizer: 'highpass 120 treble -5 7000',
  },
  male: {
    voiceFile: 'nitech_jp_atr503_m001.htsvoice',
    postfilter: 0,
    spectrumVarianceWeight: 1.15,
    durationScale: 1.05,
    pitchShiftSemitones: 1,
    basePitchHz: 98,
    kanaPitchHz: 145,
    equalizer: 'highpass 90 bass -3 250 equalizer 2800 0.6q 5',
  },
};

export const SPEED_SETTINGS: Record<Speed, SpeedSettings> = {
  normal: { vowelScale: 1, consonantScale: 1 },
  slow: { vowelScale: 1.5, consonantScale: 1.3 },
};

/** Alternative settings for an outlier, one per remake attempt. */
export const REMAKE_SETTINGS: Partial<VoiceSettings>[] = [
  { durationScale: 1.12 },
  { spectrumVarianceWeight: 0.7 },
  { postfilter: 0.15 },
];

export function getSynthesisSettings(
  { voice, speed }: { voice: Voice; speed: Speed },
  remakeIndex?: number,
): SynthesisSettings {
  const remakeSettings = remakeIndex === undefined ? {} : REMAKE_SETTINGS[remakeIndex];
  return { ...VOICE_SETTINGS[voice], ...SPEED_SETTINGS[speed], ...remakeSettings };
}
