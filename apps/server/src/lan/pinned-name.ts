import { BlockList, isIP, isIPv4 } from 'node:net'
import { networkInterfaces } from 'node:os'
import { pathIn } from '../data-folder/layout'
import { readOrCreate } from '../data-folder/lock'
import { type Authority, createAuthority } from './authority'

const HOST_NAME = /^(?=.{1,253}$)([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z]([a-z0-9-]{0,61}[a-z0-9])?$/
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|vEthernet|utun|tun|wg|tailscale)/

const privateRanges = new BlockList()
privateRanges.addSubnet('10.0.0.0', 8)
privateRanges.addSubnet('172.16.0.0', 12)
privateRanges.addSubnet('192.168.0.0', 16)

type Interfaces = ReturnType<typeof networkInterfaces>

/** The choice is pinned for good, so it is never a guess between two networks. */
export function chooseAddress(interfaces: Interfaces = networkInterfaces()): string {
  const [address, ...others] = Object.entries(interfaces)
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : (addresses ?? [])))
    .map(({ address }) => address)
    .filter((address) => isIPv4(address) && privateRanges.check(address))
  if (!address) throw new Error('This computer has no address on a private network. Connect it, or use --lan NAME.')
  if (others.length === 0) return address
  throw new Error(
    `This computer has several addresses (${[address, ...others].join(', ')}). Name the one that phones reach: --lan ${address}`,
  )
}

function parseName(text: string): string {
  const name = text.trim().toLowerCase()
  // A name of one word, such as "local", would let the authority vouch for every name that ends in it.
  if (isIPv4(name) || HOST_NAME.test(name)) return name
  throw new Error(`--lan needs an IPv4 address, or a host name with a dot such as door.local, and not "${text}".`)
}

export function isLostAddress(name: string): boolean {
  const own = Object.values(networkInterfaces()).flat()
  return isIP(name) !== 0 && !own.some((entry) => entry?.address === name)
}

/** The first start pins the name. A browser keeps its unsent records under the address that it opened. */
export async function pinnedAuthority(dataDir: string, askedName: string | undefined): Promise<Authority> {
  const name = askedName === undefined ? undefined : parseName(askedName)
  const create = async (): Promise<string> => JSON.stringify(await createAuthority(name ?? chooseAddress(), Date.now()))
  const authority: Authority = JSON.parse(await readOrCreate(dataDir, 'authority', create))
  if (name === undefined || name === authority.name) return authority
  throw new Error(
    `Phones know this server as ${authority.name}, and records that they have not sent would be stranded there. To move to ${name}, let every phone send its records, delete ${pathIn(dataDir, 'authority')}, and set the phones up again.`,
  )
}
