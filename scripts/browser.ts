import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
]

function findBrowser(): string | undefined {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)))
  return process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync)
}

export function findOrInstallBrowser(): string {
  if (!findBrowser()) {
    const apt = `${process.getuid?.() === 0 ? '' : 'sudo '}apt-get`
    spawnSync(`${apt} update && ${apt} install -y chromium fonts-dejavu-core`, { shell: true, stdio: 'inherit' })
  }
  const browser = findBrowser()
  if (!browser) throw new Error('The browser tests need Chromium or Chrome. Install one, or set CHROMIUM_PATH.')
  return browser
}
