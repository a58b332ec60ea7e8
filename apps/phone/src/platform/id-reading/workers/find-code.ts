import type { Raster } from '@venue-door/ocr'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

/** Left alone, the library would fetch its decoder from a CDN. */
export async function loadCodeDecoder(wasmBinary: ArrayBuffer): Promise<void> {
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true })
}

export async function findCode(image: Raster, { tryInvert } = { tryInvert: false }): Promise<string | null> {
  // The default text mode spells out control characters, which are a licence barcode's separators.
  const [code] = await readBarcodes(image as ImageData, {
    formats: ['QRCode', 'PDF417'],
    maxNumberOfSymbols: 1,
    textMode: 'Plain',
    tryInvert,
  })
  return code?.isValid ? code.text : null
}
