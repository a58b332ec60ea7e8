export * from './door-client'
export type * from './ports'
