// Writes the alarm sounds to src/assets/sounds/. Usage: npx tsx scripts/generate-alarm-sounds.ts
import type { AlarmSound } from '@contracts/records'
import { Buffer } from 'node:buffer'
import { writeFileSync } from 'node:fs'
import path from 'node:path'

/** Every partial is below 3.6 kHz, in the range where a phone speaker is loudest, so 8 kHz has no aliasing. */
const SAMPLE_RATE_HZ = 8000
const BYTES_PER_SAMPLE = 2
const WAV_HEADER_BYTES = 44
/** 20 periods last 29 s. iOS replaces a notification sound of 30 s or more with its default. */
const PERIOD_SECONDS = 1.45
const PERIOD_COUNT = 20
/** Leaves headroom for the peaks that resampling adds. */
const PEAK_AMPLITUDE = 0.92
const FADE_SECONDS = 0.006

interface Tone {
  startSeconds: number
  durationSeconds: number
  /** Returns the amplitude at `seconds` after the start of the tone. */
  getAmplitude: (seconds: number) => number
}

function calculateSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds)
}

/** The partials are inharmonic, as in struck metal. */
function createStrike(startSeconds: number, frequencyHz: number): Tone {
  return {
    startSeconds,
    durationSeconds: PERIOD_SECONDS / 2,
    getAmplitude: seconds => Math.exp(-1.3 * seconds) * (
      calculateSine(frequencyHz, seconds)
      + 0.3 * calculateSine(frequencyHz * 2.01, seconds)
      + 0.2 * Math.exp(-5 * seconds) * calculateSine(frequencyHz * 2.66, seconds)
    ),
  }
}

function createBeep(startSeconds: number): Tone {
  return { startSeconds, durationSeconds: 0.17, getAmplitude: seconds => calculateSine(2093, seconds) + 0.2 * calculateSine(1046.5, seconds) }
}

function createSweep(fromHz: number, toHz: number, durationSeconds: number): Tone {
  // The phase of a linear sweep follows the mean frequency so far.
  return { startSeconds: 0, durationSeconds, getAmplitude: seconds => calculateSine(fromHz + (toHz - fromHz) * seconds / durationSeconds / 2, seconds) }
}

const SOUNDS: Record<AlarmSound, Tone[]> = {
  bell: [createStrike(0, 1319), createStrike(PERIOD_SECONDS / 2, 1047)],
  pulse: [0, 0.26, 0.52, 0.78].map(createBeep),
  rise: [createSweep(700, 2800, 1.2)],
}

/** Fades each end of the tone to zero, since a step would be heard as a click. */
function sampleTone({ startSeconds, durationSeconds, getAmplitude }: Tone, periodSeconds: number): number {
  const seconds = periodSeconds - startSeconds
  const gain = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS)
  return gain > 0 ? gain * getAmplitude(seconds) : 0
}

function renderPeriod(tones: Tone[]): Buffer {
  const samples = Array.from({ length: Math.round(PERIOD_SECONDS * SAMPLE_RATE_HZ) }, (_, index) =>
    tones.reduce((total, tone) => total + sampleTone(tone, index / SAMPLE_RATE_HZ), 0))
  const scale = PEAK_AMPLITUDE * 0x7FFF / Math.max(...samples.map(Math.abs))
  const period = Buffer.alloc(samples.length * BYTES_PER_SAMPLE)
  samples.forEach((sample, index) => period.writeInt16LE(Math.round(sample * scale), index * BYTES_PER_SAMPLE))
  return period
}

/** Wraps mono 16-bit PCM in a WAV container. */
function encodeWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + pcm.length, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16) // Format chunk size
  header.writeUInt16LE(1, 20) // Linear PCM
  header.writeUInt16LE(1, 22) // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34)
  header.write('data', 36)
  header.writeUInt32LE(pcm.length, 40)
  return Buffer.concat([header, pcm])
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  const period = renderPeriod(tones)
  const outputPath = path.join(__dirname, '../src/assets/sounds', `${name}.wav`)
  writeFileSync(outputPath, encodeWav(Buffer.alloc(period.length * PERIOD_COUNT, period)))
  console.log(`Wrote ${outputPath}`)
}
