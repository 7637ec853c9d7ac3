import { createMMKV } from 'react-native-mmkv'
import { createHealthStorage } from '@/services/storage/create-health-storage'

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }))
jest.mock('@modules/health-privacy', () => ({ createNoBackupDirectory: name => `/no_backup/${name}` }))

it('opens its own MMKV instance in a directory that backups leave out', () => {
  createHealthStorage()
  expect(createMMKV).toHaveBeenCalledWith({ id: 'health', path: '/no_backup/health' })
})
