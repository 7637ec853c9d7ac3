import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { MS_PER_MINUTE } from '@/domain/dates'
import { createFileExchange } from '@/services/file-exchange/create-file-exchange'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const EXPORT_FILE = { name: 'export.json', text: '{"note":"löyly"}' }
const isAndroid = Platform.OS === 'android'

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap(entry => entry instanceof Directory ? listFiles(entry) : [entry])
}

/** Creates the file that the picker returns: a copy on iOS, the user's original on Android. */
function preparePickedFile(text: string, { reportsSize = true } = {}) {
  const file = new File(Paths.document, 'picked.json')
  file.write(text)
  const asset = { name: 'picked.json', uri: file.uri, size: reportsSize ? file.size : undefined, lastModified: 0 }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })
  return file
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(shareAsync).mockReset()
})

afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

describe('shareTextFile', () => {
  it('passes a file with the name and text to the share sheet', async () => {
    const sharedFiles = []
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedFiles.push({ name: new File(uri).name, text: await new File(uri).text() })
    })
    await createFileExchange().shareTextFile(EXPORT_FILE)
    expect(sharedFiles).toEqual([EXPORT_FILE])
  })

  it('keeps the file after the sheet closes only on Android, where the receiver reads it later', async () => {
    await createFileExchange().shareTextFile(EXPORT_FILE)
    expect(listFiles(Paths.cache)).toHaveLength(isAndroid ? 1 : 0)
  })

  it('leaves no file after the retention period', async () => {
    await createFileExchange().shareTextFile(EXPORT_FILE)
    jest.advanceTimersByTime(10 * MS_PER_MINUTE)
    expect(listFiles(Paths.cache)).toEqual([])
  })

  it('leaves no file when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'))
    await expect(createFileExchange().shareTextFile(EXPORT_FILE)).rejects.toThrow('No activity')
    expect(listFiles(Paths.cache)).toEqual([])
  })

  it('deletes at the next start the file of a process that ended with the sheet open', () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}))
    void createFileExchange().shareTextFile(EXPORT_FILE)
    expect(listFiles(Paths.cache)).toHaveLength(1)
    createFileExchange()
    expect(listFiles(Paths.cache)).toEqual([])
  })
})

describe('pickTextFile', () => {
  it('returns the name and text of a file of exactly maxBytes', async () => {
    preparePickedFile('12345')
    expect(await createFileExchange().pickTextFile({ maxBytes: 5 })).toEqual({ status: 'picked', name: 'picked.json', text: '12345' })
  })

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await createFileExchange().pickTextFile({ maxBytes: 5 })).toEqual({ status: 'cancelled' })
  })

  it.each([true, false])('refuses a larger file without reading it (reportsSize=%s)', async (reportsSize) => {
    preparePickedFile('123456', { reportsSize })
    const readText = jest.spyOn(File.prototype, 'text')
    expect(await createFileExchange().pickTextFile({ maxBytes: 5 })).toEqual({ status: 'too_large', name: 'picked.json' })
    expect(readText).not.toHaveBeenCalled()
  })

  it('deletes the iOS copy and keeps the Android original', async () => {
    const file = preparePickedFile('12345')
    await createFileExchange().pickTextFile({ maxBytes: 5 })
    expect(file.exists).toBe(isAndroid)
    expect(listFiles(Paths.cache)).toEqual([])
  })

  it('leaves no copy when the read fails', async () => {
    preparePickedFile('12345')
    jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Read failed'))
    await expect(createFileExchange().pickTextFile({ maxBytes: 5 })).rejects.toThrow('Read failed')
    expect(listFiles(Paths.cache)).toEqual([])
  })
})
