import type { TestPhone } from '../helpers/test-phone'
import { createLogbook } from '../factories/records'
import { createSignedInPhone } from '../helpers/test-phone'
import { createEmail } from './api-helpers'
import { setUpRealServer } from './server-fixtures'

const server = setUpRealServer()

let email: string
let phone: TestPhone
let otherPhone: TestPhone
let sessionId: string

const listNotes = ({ logbook }: TestPhone) => logbook.sessions.map(session => session.note).sort()
const readBackupNotes = async () => listNotes(await createSignedInPhone(server, undefined, email))

/** Syncs `phone`, then returns the database to its state before that sync. */
async function syncAndRestoreDatabase() {
  const tables = ['accounts', 'account_rows', 'tokens']
  await server.database.runQuery(tables.map(table => `create table saved_${table} as table ${table}`).join(';'))
  await phone.account.syncNow()
  await server.database.runQuery('truncate accounts cascade')
  await server.database.runQuery(tables.map(table => `insert into ${table} table saved_${table}; drop table saved_${table}`).join(';'))
}

async function writeFromOtherPhone() {
  otherPhone.saveSession('other')
  await otherPhone.account.syncNow()
}

beforeEach(async () => {
  email = createEmail()
  phone = await createSignedInPhone(server, createLogbook(), email)
  sessionId = phone.saveSession('first')
  await phone.account.syncNow()
  otherPhone = await createSignedInPhone(server, undefined, email)
})

describe('after the database is restored from an older backup', () => {
  it('a phone uploads a lost session again', async () => {
    phone.saveSession('lost')
    await syncAndRestoreDatabase()
    await phone.account.syncNow()
    expect(await readBackupNotes()).toEqual(['first', 'lost'])
  })

  it('a phone uploads a lost session again although another phone wrote first', async () => {
    phone.saveSession('lost')
    await syncAndRestoreDatabase()
    await writeFromOtherPhone()
    await phone.account.syncNow()
    expect(await readBackupNotes()).toEqual(['first', 'lost', 'other'])
  })

  it('a phone uploads a lost edit again although another phone wrote first', async () => {
    phone.saveSession('edited', sessionId)
    await syncAndRestoreDatabase()
    await writeFromOtherPhone()
    await phone.account.syncNow()
    expect(await readBackupNotes()).toEqual(['edited', 'other'])
  })

  it('both phones hold the same rows after a lost delete', async () => {
    phone.actions.deleteSession(phone.logbook.sessions[0]!)
    await syncAndRestoreDatabase()
    await writeFromOtherPhone()
    await phone.account.syncNow()
    expect(phone.rows).toEqual(otherPhone.rows)
  })
})
