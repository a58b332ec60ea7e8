export { isPossibleBirthDate, parseTypedDate } from './dates'
export { readCode } from './read-code'
export { readPrint } from './read-print'
export * from './reading'
