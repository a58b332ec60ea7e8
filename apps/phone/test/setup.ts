import { File } from 'expo-file-system'
import { APP_HOME, filesLeft } from './files'
import { manipulator } from './manipulator'

jest.mock('expo-image-manipulator', () => jest.requireActual('./manipulator'))

beforeEach(() => {
  for (const path of filesLeft()) new File(APP_HOME + path).delete()
  Object.assign(manipulator, { heldBitmaps: 0, copies: 0, failsAt: null })
})
