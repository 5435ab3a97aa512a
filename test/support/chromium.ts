import which from 'which';

/** Returns `CHROMIUM_PATH`, or the `chromium` on the PATH. Throws when there is neither. */
export function findChromiumPath() {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
