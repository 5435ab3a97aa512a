import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Maximum number of clips processed in parallel. */
export const CONCURRENCY = Number(process.env.AUDIO_CONCURRENCY ?? 2);

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const execFileAsync = promisify(execFile);

/** Returns the command's stdout. Rejects on a non-zero exit code. */
export async function runCommand(command: string, args: (string | number)[]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES } as const;
  const { stdout } = await execFileAsync(command, args.map(String), options);
  return stdout;
}

export async function runInTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'kotoeki-audio-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function computeHash(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 12);
}

export function parseFloat32(buffer: Buffer): Float32Array {
  // The copy gives the data its own 4-byte-aligned ArrayBuffer.
  return new Float32Array(new Uint8Array(buffer).buffer);
}
