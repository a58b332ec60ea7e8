/** The worker thread's entry. An error ends the thread, and the matcher starts another. */
import { parentPort } from 'node:worker_threads'
import type { FaceJob } from '../face-thread'
import { loadFaceReader } from './read-face'

const readFace = await loadFaceReader()
parentPort?.on('message', ({ frame, track }: FaceJob) => parentPort?.postMessage(readFace(frame, track)))
