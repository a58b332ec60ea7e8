// Android apps ignore an authority that the phone's owner installed, such as the one behind `serve --lan`, unless they
// opt in. iOS apps follow the phone's own trust settings.
const { withApplicationXml } = require('./android-xml')

/** @type {(allowsHttp: boolean) => string} */
const networkConfig = (allowsHttp) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withApplicationXml(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    // This file overrides the debug manifests' usesCleartextTraffic, and debug builds load their code over HTTP.
    xml: { main: networkConfig(false), debug: networkConfig(true), debugOptimized: networkConfig(true) },
  })
