export * from './door-client'
export { openDoorClient } from './open-door-client'
export type * from './ports'
