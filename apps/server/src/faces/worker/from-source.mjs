// A worker inherits no TypeScript loader, so it brings its own when the server runs unbuilt.
import { register } from 'tsx/esm/api'

register()
await import('./face-worker.ts')
