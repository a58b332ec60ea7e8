import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { launchImageLibrary } from 'react-native-image-picker'
import { stillFromFile } from '../camera/still'
import type { Files } from './types'

export const files: Files = {
  async choosePhoto() {
    const { assets, errorCode } = await launchImageLibrary({ mediaType: 'photo' })
    const { uri, width, height } = assets?.[0] ?? {}
    if (uri && width && height) return stillFromFile(uri, width, height)
    return errorCode ? 'refused' : 'cancelled'
  },
  async chooseFile() {
    const { result } = await File.pickFileAsync()
    return result && { name: result.name, size: result.size, bytes: () => result.bytes() }
  },
  async download(url, fileName, onProgress) {
    // On Android the receiving app may read the file after the sheet has closed, so the next export removes it.
    const folder = new Directory(Paths.cache, 'exports')
    if (folder.exists) folder.delete()
    folder.create()
    const file = await File.downloadFileAsync(url, new File(folder, fileName), {
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
    await shareAsync(file.uri)
  },
}
