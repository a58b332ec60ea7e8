import fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchesSearch, nearlySameName, sameName, searchTerms, searchText } from './index'

test.each([
  ['Seán O’Dwyer', "O'DWYER, SEAN"],
  ['Seán O’Dwyer', 'sean o dwyer'],
  ['Seán O´Dwyer', 'ODWYERSEAN'],
  ['Mary-Jane Quill', 'QUILL MARYJANE'],
  ['Đặng Thị Hoa', 'HOA DANG THI'],
  ['Søren Łukasz Weiß', 'SOREN LUKASZ WEISS'],
  ['İpek Işık', 'IPEK ISIK'],
  ['Νίκος Παππάς', 'ΠΑΠΠΑΣ ΝΙΚΟΣ'],
  ['Пётр Орлов', 'ОРЛОВ ПЕТР'],
  ['王小明', '小明 王'],
  ['Ｍａｒａ Ｑｕｉｌｌ', 'Ma\u200bra Quill'],
])('%s is the same name as %s', (a, b) => {
  expect([sameName(a, b), sameName(b, a)]).toEqual([true, true])
})

test.each([
  ['Mara Quill', 'Aram Quill'],
  ['Amy Stone', 'May Stone'],
  ['Mara Quill', 'Mara Mara Quill'],
  ['王小明', '李小龙'],
  ['कमल', 'कोमल'],
  ['', ''],
  ['--', '?'],
])('%s is not the same name as %s', (a, b) => {
  expect([sameName(a, b), sameName(b, a)]).toEqual([false, false])
})

test.each([
  ["Sean O'Dwyer", "SEAN PATRICK O'DWYER", true],
  ['Mara Quill', 'QUIL MARA', true],
  ['Mara Quill', 'Mraa Quill', true],
  ['Mara Quill', 'Mara Qulll', true],
  ['Jürgen Müller', 'MUELLER JUERGEN', true],
  ['Mara', 'Mara Quill', false],
  ['Mara Quill', 'Nora Quill', false],
  ['Mara Jane Quill', 'Mara Rose Quill', false],
  ['', 'A', false],
])('%s nearly matches %s: %s', (a, b, expected) => {
  expect([nearlySameName(a, b), nearlySameName(b, a)]).toEqual([expected, expected])
})

test('word order, case and spacing never change a name', () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{1,8}$/), { minLength: 1, maxLength: 6 })
  const withShuffle = words.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  )
  fc.assert(
    fc.property(withShuffle, fc.constantFrom(' ', ', ', '-', ''), ([list, shuffled], gap) =>
      sameName(list.join(' '), shuffled.join(gap).toUpperCase()),
    ),
    { seed: 3 },
  )
})

test('comparing any two texts is symmetric', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[ab ]{0,30}$/))
  fc.assert(
    fc.property(
      anyText,
      anyText,
      (a, b) => sameName(a, b) === sameName(b, a) && nearlySameName(a, b) === nearlySameName(b, a),
    ),
    { seed: 4, numRuns: 500 },
  )
})

test('case 7: searching finds a name however it is punctuated, and a number however it is spaced', () => {
  const finds = (query, person) => matchesSearch(searchText(person), searchTerms(query))
  for (const fullName of ["SEAN O'DWYER", "O'DWYER, SEAN", "SEAN PATRICK O'DWYER"])
    expect(finds('odwyer', { fullName })).toBe(true)
  expect(finds('x447-1902', { idNumber: 'X 447 1902' })).toBe(true)
  expect(finds('quill sean', { fullName: "Sean O'Dwyer" })).toBe(false)
})
