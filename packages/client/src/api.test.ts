import { expect, test } from 'vitest'
import { toServerUrl } from './api'

test.each([
  ['door.example.com', 'https://door.example.com'],
  ['  HTTPS://Door.Example.com:443/ ', 'https://door.example.com'],
  ['192.168.1.20:8443', 'https://192.168.1.20:8443'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://localhost:80', 'http://localhost'],
  ['https://example.com/Door//', 'https://example.com/Door'],
])('the address %j is %s', (typed, url) => {
  expect(toServerUrl(typed)).toBe(url)
})

test.each(['', 'door example', 'ivo@example.com', 'ftp://example.com', 'https://', 'example.com/setup#token'])(
  '%j is refused as an address',
  (typed) => {
    expect(() => toServerUrl(typed)).toThrow("Enter the server's address")
  },
)
