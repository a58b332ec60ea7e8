/** One of the reader's files. `onBytes` hears of each piece as it arrives. */
export async function download(file: string, onBytes: (count: number) => void = () => {}): Promise<ArrayBuffer> {
  const response = await fetch(`/reader/${file}`)
  if (!response.ok || !response.body) throw new Error(`${file} could not be fetched: ${response.status}`)
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(piece, next) {
      onBytes(piece.length)
      next.enqueue(piece)
    },
  })
  return new Response(response.body.pipeThrough(counter)).arrayBuffer()
}
