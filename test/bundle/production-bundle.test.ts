import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { calculateSum } from '@/domain/math'

const MAX_SIZE_BYTES = 7_000_000

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'afterheat-export-'))

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'))
}

function getExportedFiles(platform) {
  return readJson('metadata.json').fileMetadata[platform]
}

/** Returns the top-level directories of the repository that have a module in the bundle. */
function listBundledDirectories(platform) {
  const { sources } = readJson(`${getExportedFiles(platform).bundle}.map`)
  return [...new Set(sources.flatMap(source => source.match(/^\/([^/]+)\//)?.[1] ?? []))].sort()
}

beforeAll(() => {
  const { NODE_ENV, JEST_WORKER_ID, ...env } = process.env
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    { env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: 'pipe' },
  )
}, 15 * 60_000)

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }))

describe.each(['ios', 'android'])('%s production bundle', (platform) => {
  it('has no module from dev/, test/ or the server', () => {
    expect(listBundledDirectories(platform)).toEqual(['contracts', 'modules', 'node_modules', 'src'])
  })

  it('is within the size budget, alarm sounds aside', () => {
    const { bundle, assets } = getExportedFiles(platform)
    const fileNames = new Set([bundle, ...assets.filter(asset => asset.ext !== 'wav').map(asset => asset.path)])
    const sizeBytes = calculateSum([...fileNames].map(fileName => statSync(path.join(outputDirectory, fileName)).size))
    process.stdout.write(`${platform} bytecode and assets: ${(sizeBytes / 1e6).toFixed(2)} MB\n`)
    expect(sizeBytes).toBeLessThanOrEqual(MAX_SIZE_BYTES)
  })
})
