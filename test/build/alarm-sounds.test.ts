import { readFileSync } from 'node:fs'
import path from 'node:path'
import { alarmSoundSchema } from '@contracts/records'

function readSound(name) {
  const file = readFileSync(path.join(__dirname, '../../src/assets/sounds', `${name}.wav`))
  const samples = Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) => file.readInt16LE(44 + index * 2) / 0x7FFF)
  return { file, samples, seconds: samples.length / file.readUInt32LE(24) }
}

describe.each(alarmSoundSchema.options)('%s.wav', (name) => {
  const { file, samples, seconds } = readSound(name)

  it('is mono 16-bit linear PCM', () => {
    expect([file.toString('ascii', 8, 12), file.readUInt16LE(20), file.readUInt16LE(22), file.readUInt16LE(34)]).toEqual(['WAVE', 1, 1, 16])
  })

  it('lasts 29 seconds, under the iOS limit of 30', () => {
    expect(seconds).toBe(29)
  })

  it('has a mean level above -10 dBFS', () => {
    const meanSquare = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length
    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-10)
  })

  it('does not clip', () => {
    expect(samples.some(sample => Math.abs(sample) > 0.95)).toBe(false)
  })
})
