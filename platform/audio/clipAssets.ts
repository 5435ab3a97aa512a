const clipAssets = require.context('../../assets/audio', true, /\.mp3$/);

/** Returns the asset reference of `clipPath`. Throws when the bundle has no such clip. */
export function getClipAsset(clipPath: string): number | string {
  return clipAssets(`./${clipPath}`);
}
