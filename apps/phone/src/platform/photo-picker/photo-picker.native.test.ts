import { Camera } from 'expo-camera'
import { Platform } from 'react-native'
import { launchCamera } from 'react-native-image-picker'
import { filesLeft, putFile } from '../../../test/files'
import type { Still } from '../camera/types'
import { pickPhoto } from './index'

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }))
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted' })) },
}))
const camera = jest.mocked(launchCamera)

test('a photo is kept out of the gallery, and is gone once released', async () => {
  camera.mockResolvedValue({ assets: [{ uri: putFile('tmp/a.jpg'), width: 3_000, height: 4_000 }] })
  const still = (await pickPhoto()) as Still
  expect(camera).toHaveBeenLastCalledWith({ mediaType: 'photo', saveToPhotos: false })
  expect(String.fromCharCode(...(await still.jpeg))).toBe('jpeg 960 wide')
  still.release()
  expect(filesLeft()).toEqual([])
})

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'refused'],
  // Android's answer when the camera permission is denied.
  [{ errorCode: 'others' }, 'refused'],
  [{ errorCode: 'camera_unavailable' }, 'refused'],
] as const)('%j is %s', async (response, result) => {
  camera.mockResolvedValue(response)
  expect(await pickPhoto()).toBe(result)
})

test('a photo that cannot be measured is an error, and is deleted', async () => {
  camera.mockResolvedValue({ assets: [{ uri: putFile('tmp/a.jpg'), width: 0, height: 0 }] })
  await expect(pickPhoto()).rejects.toThrow('Try again')
  expect(filesLeft()).toEqual([])
})

test('with the camera denied, iOS is taken to refuse, and Android is still asked', async () => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValueOnce({ status: 'denied' })
  camera.mockResolvedValue({ didCancel: true })
  expect(await pickPhoto()).toBe(Platform.OS === 'ios' ? 'refused' : 'cancelled')
})
