import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { AndroidConfig, XML } from 'expo/config-plugins'

const REPOSITORY_ROOT = path.join(__dirname, '../..')
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'modules', 'plugins', 'src/assets']
const PREBUILD_TIMEOUT_MS = 180_000
const ANDROID_MAIN = 'android/app/src/main'
const SOUND_FILE_NAMES = readdirSync(path.join(REPOSITORY_ROOT, 'src/assets/sounds'))

const projectRoot = mkdtempSync(path.join(tmpdir(), 'afterheat-prebuild-'))

function runCommand(command: string, ...commandArguments: string[]) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectRoot, filePath), 'utf8')
}

async function listPlistKeys(filePath: string): Promise<string[]> {
  const { plist } = await XML.parseXMLAsync(readProjectFile(filePath)) as any
  return plist.dict[0].key
}

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(projectRoot, ANDROID_MAIN, 'AndroidManifest.xml'))
}

async function listDeclaredPermissions() {
  const { manifest } = await readManifest()
  return manifest['uses-permission']!.map(permission => permission.$).filter(attributes => attributes['tools:node'] !== 'remove')
}

function resolveAutolinkedModules(platform: 'apple' | 'android') {
  return runCommand('expo-modules-autolinking', 'resolve', '--platform', platform, '--json')
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS)
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true })
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'))
  runCommand('expo', 'prebuild', '--no-install')
}, PREBUILD_TIMEOUT_MS)

afterAll(() => {
  rmSync(projectRoot, { recursive: true })
})

describe('the iOS project', () => {
  it('has only the HealthKit and time-sensitive notification entitlements', async () => {
    expect(await listPlistKeys('ios/Afterheat/Afterheat.entitlements')).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.usernotifications.time-sensitive',
    ])
  })

  it('has usage descriptions only for alarms, health and the development client', async () => {
    const keys = await listPlistKeys('ios/Afterheat/Info.plist')

    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSAlarmKitUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // expo-dev-client removes this one from release builds.
      'NSLocalNetworkUsageDescription',
    ])
  })

  it('adopts the scene life cycle', async () => {
    expect(await listPlistKeys('ios/Afterheat/Info.plist')).toContain('UIApplicationSceneManifest')
  })

  it('has no background mode', async () => {
    expect(await listPlistKeys('ios/Afterheat/Info.plist')).not.toContain('UIBackgroundModes')
  })

  it.each(SOUND_FILE_NAMES)('bundles %s', (fileName) => {
    expect(readProjectFile('ios/Afterheat.xcodeproj/project.pbxproj')).toContain(`${fileName} in Resources`)
  })

  it('has a light, a dark and a tinted icon', () => {
    const { images } = JSON.parse(readProjectFile('ios/Afterheat/Images.xcassets/AppIcon.appiconset/Contents.json'))

    expect(images.map(image => image.appearances?.[0].value ?? 'light')).toEqual(['light', 'dark', 'tinted'])
  })

  it.each(['HealthPrivacyModule', 'SessionAlarmModule', 'StoreKitBillingModule'])('autolinks %s', (className) => {
    expect(resolveAutolinkedModules('apple')).toContain(`"${className}"`)
  })
})

describe('the Android project', () => {
  it('declares only the permissions that the app uses', async () => {
    const permissions = await listDeclaredPermissions()

    expect(permissions.map(attributes => attributes['android:name']).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
    ])
  })

  it('limits SCHEDULE_EXACT_ALARM to API 32', async () => {
    expect(await listDeclaredPermissions()).toContainEqual({ 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' })
  })

  it.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])('does not block %s, which expo-notifications declares for the alarm', (permission) => {
    expect(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).not.toContain(`${permission}" tools:node="remove"`)
  })

  it('requires API 26 for Health Connect', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26')
  })

  it.each(['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 'android.intent.action.VIEW_PERMISSION_USAGE'])('handles %s', (action) => {
    expect(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(`<action android:name="${action}"/>`)
  })

  it.each(SOUND_FILE_NAMES)('bundles %s', (fileName) => {
    expect(existsSync(path.join(projectRoot, ANDROID_MAIN, 'res/raw', fileName))).toBe(true)
  })

  it('has a monochrome adaptive icon', () => {
    expect(readProjectFile(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome')
  })

  async function readBackupRules(attributeName: string) {
    const resource = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest()).$[attributeName]!
    return XML.parseXMLAsync(readProjectFile(`${ANDROID_MAIN}/res/${resource.replace('@', '')}.xml`))
  }

  const DEFAULT_MMKV_DIRECTORY_RULE = { include: [{ $: { domain: 'file', path: 'mmkv' } }] }

  it('backs up only the default MMKV directory up to Android 11', async () => {
    expect(await readBackupRules('android:fullBackupContent')).toEqual({ 'full-backup-content': DEFAULT_MMKV_DIRECTORY_RULE })
  })

  it('backs up only the default MMKV directory from Android 12', async () => {
    expect(await readBackupRules('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': { 'cloud-backup': [DEFAULT_MMKV_DIRECTORY_RULE], 'device-transfer': [DEFAULT_MMKV_DIRECTORY_RULE] },
    })
  })

  it.each([
    'app.afterheat.healthprivacy.HealthPrivacyModule',
    'app.afterheat.healthprivacy.HealthPrivacyPackage',
    'app.afterheat.storebilling.PlayBillingModule',
  ])('autolinks %s', (className) => {
    expect(resolveAutolinkedModules('android')).toContain(`"${className}"`)
  })
})
