import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '~/contracts/errors';
import type { ImagePicker } from '~/lib/services/services';

/** The lengths of the longer side to try, in pixels. */
const SIDE_LENGTHS = [800, 600, 450, 320, 240, 160, 100];
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** The system's photo picker runs outside the app, so it needs no permission. */
export function createImagePicker(
  deleteFile = (uri: string) => new File(uri).delete()
): ImagePicker {
  return {
    async pickImage(maxLength) {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      if (!asset) return null;

      // PNG keeps a logo's transparency.
      const isOpaque = OPAQUE_MIME_TYPES.includes(asset.mimeType ?? '');
      const format = isOpaque ? SaveFormat.JPEG : SaveFormat.PNG;
      // The picker can report a size of 0, so the size comes from the decoded image.
      const source = await ImageManipulator.manipulate(asset.uri).renderAsync();
      deleteFile(asset.uri);

      for (const sideLength of SIDE_LENGTHS) {
        const scale = Math.min(1, sideLength / Math.max(source.width, source.height));
        const image = await ImageManipulator.manipulate(source)
          .resize({
            width: Math.ceil(source.width * scale),
            height: Math.ceil(source.height * scale),
          })
          .renderAsync();
        const { uri, base64 } = await image.saveAsync({ format, compress: 0.9, base64: true });
        deleteFile(uri);
        const dataUri = `data:image/${format};base64,${base64}`;
        if (dataUri.length <= maxLength) return dataUri;
      }
      throw new AppError('invalidInput', `The image does not fit in maxLength = ${maxLength}.`);
    },
  };
}
