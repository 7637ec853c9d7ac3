import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseScenarios } from './parse-scenarios'
import { replayScenario } from './replay-scenario'

/** `TextDecoder` drops a byte order mark. Windows PowerShell's `>` writes UTF-16, which starts with 0xFF. */
function readJsonFile(filePath: string): unknown {
  const bytes = readFileSync(filePath)
  return JSON.parse(new TextDecoder(bytes[0] === 0xFF ? 'utf-16le' : 'utf-8').decode(bytes))
}

function replayFile(fileArgument: string): void {
  try {
    // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
    const scenarios = parseScenarios(readJsonFile(path.resolve(process.env.INIT_CWD ?? '', fileArgument)))
    console.log(JSON.stringify(scenarios.map(replayScenario), null, 2))
  }
  catch (error) {
    console.error(`Cannot replay ${fileArgument}:\n${(error as Error).message}`)
    process.exitCode = 1
  }
}

const [fileArgument, ...extraArguments] = process.argv.slice(2)
if (fileArgument && extraArguments.length === 0) {
  replayFile(fileArgument)
}
else {
  console.error('Usage: npm run --silent replay -- <scenarios.json>')
  process.exitCode = 2
}
