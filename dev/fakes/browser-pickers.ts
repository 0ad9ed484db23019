import type { DocumentPicker, FileSharing, FileStore, ImageSource } from '@/shared/services';

import type { SelectImages } from './fake-image-picker';

const JPEG_QUALITY = 0.85;

function openFileDialog(properties: { accept: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, properties);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function encodeAsJpeg(image: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const selectBrowserImages: SelectImages = async (source: ImageSource) => {
  const files = await openFileDialog({ accept: 'image/*', multiple: source === 'library' });
  return Promise.all(files.map(async (file) => URL.createObjectURL(await encodeAsJpeg(file))));
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes = []) {
    const [file] = await openFileDialog({ accept: mimeTypes.join(',') });
    return file && { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
  }
};

/** Downloads the file in place of a share sheet. */
export function createBrowserFileSharing(fileStore: FileStore): FileSharing {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileStore.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    }
  };
}
