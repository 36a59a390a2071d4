export const SAMPLE_RATE = 22_050;
const BYTES_A_SAMPLE = 2;
const ATTACK_SAMPLES = 180;
const FADED_TO = 0.004;

interface Note {
  /** A MIDI note number. */
  pitch: number;
  atSec: number;
  ringSec: number;
  level: number;
}

/** A soft electric-piano note. Its tail wraps round, so that the loop has no seam. */
export function addNote(loop: Float32Array, { pitch, atSec, ringSec, level }: Note): void {
  const turn = (2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12)) / SAMPLE_RATE;
  const [turnSin, turnCos] = [Math.sin(turn), Math.cos(turn)];
  const length = Math.round(ringSec * SAMPLE_RATE);
  const decay = FADED_TO ** (1 / length);
  const start = Math.round(atSec * SAMPLE_RATE);
  // Turning a unit vector costs a few products a sample, far less than a sine does.
  for (let step = 0, sin = 0, cos = 1, strength = 1; step < length; step += 1) {
    const at = (start + step) % loop.length;
    const tone = sin + 0.7 * strength * sin * cos;
    loop[at] = (loop[at] ?? 0) + level * strength * Math.min(1, step / ATTACK_SAMPLES) * tone;
    const nextSin = sin * turnCos + cos * turnSin;
    cos = cos * turnCos - sin * turnSin;
    sin = nextSin;
    strength *= decay;
  }
}

export function toPcm(
  sound: Float32Array,
  gainAt: (index: number) => number = () => 1,
): Uint8Array<ArrayBuffer> {
  const pcm = new Int16Array(sound.length);
  for (let at = 0; at < sound.length; at += 1) {
    pcm[at] = Math.max(-1, Math.min(1, (sound[at] ?? 0) * gainAt(at))) * 0x7fff;
  }
  return new Uint8Array(pcm.buffer);
}

/** For 16-bit sound on one channel. */
export function wavHeader(samples: number): Uint8Array<ArrayBuffer> {
  const dataBytes = samples * BYTES_A_SAMPLE;
  const text = (letters: string): number[] => [...letters].map((letter) => letter.charCodeAt(0));
  const number = (value: number, bytes: number): number[] =>
    Array.from({ length: bytes }, (_, byte) => (value >>> (8 * byte)) & 0xff);
  return Uint8Array.from(
    [
      [text('RIFF'), number(36 + dataBytes, 4), text('WAVE')],
      [text('fmt '), number(16, 4), number(1, 2), number(1, 2), number(SAMPLE_RATE, 4)],
      [number(SAMPLE_RATE * BYTES_A_SAMPLE, 4), number(BYTES_A_SAMPLE, 2), number(16, 2)],
      [text('data'), number(dataBytes, 4)],
    ].flat(2),
  );
}
