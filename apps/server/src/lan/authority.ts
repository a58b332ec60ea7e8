// @peculiar/x509 needs this loaded before itself.
import 'reflect-metadata'
import { createPrivateKey, KeyObject, type webcrypto } from 'node:crypto'
import { isIP } from 'node:net'
import { AsnConvert } from '@peculiar/asn1-schema'
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509'
import * as x509 from '@peculiar/x509'
import { DAY_MS } from '@venue-door/rules'

/** Certificate and key are PEM. */
export interface KeyPair {
  cert: string
  key: string
}

export interface Authority extends KeyPair {
  /** The one host name or IPv4 address that it may vouch for. */
  name: string
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const AUTHORITY_DAYS = 20 * 365
/** Apple's systems refuse a server certificate that lasts over 825 days. */
const SERVER_DAYS = 365
/** For phones whose clocks are behind. */
const BACKDATED_DAYS = 30

function validity(nowMs: number, days: number): { notBefore: Date; notAfter: Date } {
  return { notBefore: new Date(nowMs - BACKDATED_DAYS * DAY_MS), notAfter: new Date(nowMs + days * DAY_MS) }
}

function generateKeys(): Promise<CryptoKeyPair> {
  return crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])
}

function toKeyPair(certificate: x509.X509Certificate, { privateKey }: CryptoKeyPair): KeyPair {
  const key = KeyObject.from(privateKey as webcrypto.CryptoKey).export({ type: 'pkcs8', format: 'pem' })
  return { cert: certificate.toString('pem'), key: key.toString() }
}

function subtrees(...names: Partial<GeneralName>[]): GeneralSubtrees {
  return new GeneralSubtrees(names.map((name) => new GeneralSubtree({ base: new GeneralName(name) })))
}

/** A kind of name that a constraint does not mention is left free, so both kinds are always bound. */
function nameConstraints(name: string): x509.Extension {
  const constraints = new NameConstraints(
    isIP(name)
      ? { permittedSubtrees: subtrees({ iPAddress: `${name}/32` }, { dNSName: 'invalid' }) }
      : {
          permittedSubtrees: subtrees({ dNSName: name }),
          excludedSubtrees: subtrees({ iPAddress: '0.0.0.0/0' }, { iPAddress: '::/0' }),
        },
  )
  return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints))
}

export async function createAuthority(name: string, nowMs: number): Promise<Authority> {
  const keys = await generateKeys()
  const keyId = await x509.SubjectKeyIdentifierExtension.create(keys.publicKey)
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    // Unique, so that a phone can trust two venues.
    name: `CN=Venue Door ${keyId.keyId.slice(0, 8)}`,
    ...validity(nowMs, AUTHORITY_DAYS),
    keys,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      nameConstraints(name),
      keyId,
    ],
  })
  return { name, ...toKeyPair(certificate, keys) }
}

export async function issueServerCertificate(authority: Authority, nowMs: number): Promise<KeyPair> {
  const issuer = new x509.X509Certificate(authority.cert)
  const pkcs8 = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' })
  const keys = await generateKeys()
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=Venue Door server',
    issuer: issuer.subjectName,
    ...validity(nowMs, SERVER_DAYS),
    publicKey: keys.publicKey,
    signingKey: await crypto.subtle.importKey('pkcs8', new Uint8Array(pkcs8), ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension([{ type: isIP(authority.name) ? 'ip' : 'dns', value: authority.name }]),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  })
  return toKeyPair(certificate, keys)
}
