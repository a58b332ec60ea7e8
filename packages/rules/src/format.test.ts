import { expect, test } from 'vitest'
import { parseTypedTime } from './format'

test.each([
  ['22:14', '22:14'],
  ['2214', '22:14'],
  ['930', '09:30'],
  [' 9.05 ', '09:05'],
  ['10:14 PM', '22:14'],
  ['12am', '00:00'],
  ['12:30 p.m.', '12:30'],
  ['9', null],
  ['24:00', null],
  ['13pm', null],
  ['9:60', null],
  ['', null],
])('the typed time "%s" is %s', (typed, time) => expect(parseTypedTime(typed)).toBe(time))
