const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

/**
 * Writes an XML resource, once for each source set, and points an attribute of `<application>` at it.
 * @type {import('expo/config-plugins').ConfigPlugin<{ attribute: string, name: string, xml: Record<string, string> }>}
 */
exports.withApplicationXml = (config, { attribute, name, xml }) => {
  const withAttribute = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    Object.assign(application.$, { [attribute]: `@xml/${name}` })
    return mod
  })
  return withDangerousMod(withAttribute, [
    'android',
    async (mod) => {
      for (const [sourceSet, text] of Object.entries(xml)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml')
        await mkdir(folder, { recursive: true })
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${text}\n`)
      }
      return mod
    },
  ])
}
