/** The code follows the `#`, which a browser never sends, so it reaches no log. */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join#${code}`
}

export function readInviteLink(text: string): { serverUrl: string; code: string } | null {
  const [, serverUrl, code] = /^(https?:\/\/[^\s#]+)\/join#([\w-]+)$/.exec(text) ?? []
  return serverUrl && code ? { serverUrl, code } : null
}
