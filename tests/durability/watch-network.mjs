// Loaded into the server before its own code: prints each place that it connects to, sends to or looks up.
import dgram from 'node:dgram'
import dns from 'node:dns'
import { syncBuiltinESMExports } from 'node:module'
import net from 'node:net'

function watch(owner, method, placeOf) {
  const original = owner[method]
  owner[method] = function (...args) {
    const place = placeOf(args.flat())
    if (place) console.error(`contacted ${place}`)
    return original.apply(this, args)
  }
}

watch(net.Socket.prototype, 'connect', ([to, host]) => (to.path ? null : (to.host ?? host ?? 'localhost')))
for (const method of ['connect', 'send']) watch(dgram.Socket.prototype, method, () => 'a UDP port')
for (const owner of [dns, dns.promises]) {
  for (const method of Object.keys(owner).filter((name) => /^(lookup|resolve)/.test(name))) {
    watch(owner, method, ([name]) => name)
  }
}
syncBuiltinESMExports()
