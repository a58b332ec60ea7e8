import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { filesLeft, putFile } from '../../../test/files'
import { manipulator } from '../../../test/manipulator'
import { stillFromFile, sweepTemporaryPhotos } from './still'
import { FRAME } from './types'

test.each([
  [4_000, 3_000, 1_280],
  [3_000, 4_000, 960],
  [640, 480, 640],
])('a photo of %i by %i is stored %i wide', async (width, height, stored) => {
  const still = await stillFromFile(putFile('cache/Camera/a.jpg'), width, height)
  expect(String.fromCharCode(...(await still.jpeg))).toBe(`jpeg ${stored} wide`)
})

test('only the original is kept, and only until it is released', async () => {
  const still = await stillFromFile(putFile('cache/Camera/a.jpg'), 4_000, 3_000)
  expect(filesLeft()).toEqual(['cache/Camera/a.jpg'])
  expect(manipulator.heldBitmaps).toBe(0)
  still.release()
  still.release()
  expect(filesLeft()).toEqual([])
})

test.each(['render', 'save'] as const)('a failure to %s leaves nothing behind', async (step) => {
  manipulator.failsAt = step
  await expect(stillFromFile(putFile('cache/Camera/a.jpg'), 4_000, 3_000)).rejects.toThrow()
  expect(filesLeft()).toEqual([])
  expect(manipulator.heldBitmaps).toBe(0)
})

test('a file that will not be deleted does not stop the check, and the sweep takes it', async () => {
  const still = await stillFromFile(putFile('cache/Camera/a.jpg'), 4_000, 3_000)
  const refusal = jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
    throw new Error('Busy')
  })
  still.release()
  refusal.mockRestore()
  expect(filesLeft()).toEqual(['cache/Camera/a.jpg'])
  sweepTemporaryPhotos()
  expect(filesLeft()).toEqual([])
})

test("the sweep takes each library's photos and the last export, and nothing else", () => {
  const picked = Platform.OS === 'ios' ? 'tmp/0F3A.jpg' : 'cache/rn_image_picker_lib_temp_0f3a.jpg'
  const others = ['cache/ExponentAsset-1.png', 'document/SQLite/door.db', 'tmp/download.tmp']
  for (const path of [
    'cache/Camera/a.jpg',
    'cache/ImageManipulator/b.jpg',
    'cache/exports/bans.pdf',
    picked,
    ...others,
  ])
    putFile(path)
  sweepTemporaryPhotos()
  expect(filesLeft()).toEqual(others)
})

test('a frame for the face check is smaller', async () => {
  const still = await stillFromFile(putFile('cache/Camera/a.jpg'), 4_000, 3_000, FRAME)
  expect(String.fromCharCode(...(await still.jpeg))).toBe('jpeg 640 wide')
})
