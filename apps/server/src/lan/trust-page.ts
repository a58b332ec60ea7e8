import QRCode from 'qrcode'

export interface TrustDetails {
  name: string
  appUrl: string
  pageUrl: string
  fingerprint: string
}

export const CERTIFICATE_PATH = '/venue-door.crt'

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
  body { max-width: 36rem; margin: 0 auto; padding: 1.25rem }
  h1 { font-size: 1.7rem; line-height: 1.2 }
  h2 { font-size: 1.2rem; margin: 2rem 0 .5rem }
  ol { margin: 0; padding: 0 0 1rem 1.4rem }
  li + li { margin-top: .4rem }
  details { border-bottom: 1px solid GrayText }
  summary { padding: .75rem 0; font-weight: 600; cursor: pointer }
  code { overflow-wrap: anywhere }
  .button { display: block; padding: .9rem; border-radius: .4rem; background: CanvasText; color: Canvas;
    font-weight: 700; text-align: center; text-decoration: none }
  .button:active { opacity: .7 }
  figure { display: flex; gap: 1.25rem; align-items: center; margin: 0 }
  svg { flex: none; width: 12rem }
  @media (max-width: 30rem) { figure { display: none } }`

/** Every value is a checked host name, a port or hexadecimal, so none needs escaping. */
export async function trustPage({ name, appUrl, pageUrl, fingerprint }: TrustDetails): Promise<string> {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Set up a door phone</title>
<style>${STYLE}</style>
<main>
<h1>Set up a door phone</h1>
<figure>
  <div role="img" aria-label="QR code for this page">${await QRCode.toString(pageUrl, { type: 'svg' })}</div>
  <figcaption>Join the phone to the venue's Wi-Fi, and point its camera here to open this page.</figcaption>
</figure>

<h2>1. Get the venue's certificate</h2>
<p>It lets this phone talk privately to the venue's server. It is limited to <b>${name}</b>. On an iPhone, use Safari.</p>
<a class="button" href="${CERTIFICATE_PATH}">Download the certificate</a>

<h2>2. Check it, and trust it</h2>
<p>Its SHA-256 fingerprint, as the phone's settings show it, must be the one on <b>the server's own screen</b>. If it is
not, remove the certificate and tell a supervisor.</p>
<p><code>${fingerprint}</code></p>
<details><summary>iPhone or iPad</summary><ol>
  <li>Open Settings, and tap <b>Profile Downloaded</b>.</li>
  <li>Check the fingerprint under <b>More Details</b>, and tap <b>Install</b>.</li>
  <li>Go to General, About, <b>Certificate Trust Settings</b>, and turn on Venue Door.</li>
</ol></details>
<details><summary>Android</summary><ol>
  <li>Open Settings, and search for <b>CA certificate</b>.</li>
  <li>Tap <b>Install anyway</b>, and choose venue-door.crt from Downloads.</li>
  <li>Check the fingerprint under <b>Trusted credentials</b>, User.</li>
</ol></details>
<details><summary>A computer</summary><ol>
  <li>Open the browser's settings, and search for <b>certificates</b>.</li>
  <li>Import venue-door.crt as a trusted authority for websites.</li>
</ol></details>

<h2>3. Open the app, and install it</h2>
<a class="button" href="${appUrl}">Open Venue Door</a>
<p>On an iPhone, tap Share, then <b>Add to Home Screen</b>. On Android, open Chrome's menu, then <b>Install app</b>.
Sign in from the new icon.</p>
<p>If the browser warns that the connection is not private, do not go past the warning: step 2 is not finished.</p>
<p>If you have the phone app instead, its server address is <code>${appUrl}</code>.</p>
</main>
</html>`
}
