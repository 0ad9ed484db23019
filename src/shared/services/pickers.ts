import type { FilePath } from './file-store';

export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
  { status: 'picked'; uris: string[] } | { status: 'canceled' } | { status: 'denied' };

/** Each URI is a temporary JPEG file without EXIF data, for `FileStore.importFile`. */
export interface ImagePicker {
  pickImages(source: ImageSource): Promise<ImagePickResult>;
  /** Returns, once, the images of a pick during which Android destroyed the activity. */
  takePendingImages(): Promise<string[]>;
}

export interface PickedDocument {
  /** For `FileStore.importFile`. */
  uri: string;
  name: string;
  /** Undefined when the document provider reports no size. */
  byteCount?: number;
}

export interface DocumentPicker {
  /** Offers every file type unless `mimeTypes` is set. Resolves to undefined on cancellation. */
  pickDocument(mimeTypes?: string[]): Promise<PickedDocument | undefined>;
}

export interface FileSharing {
  /** Opens the system share sheet. The receiving app may still read the file after this resolves. */
  shareFile(path: FilePath, options: { mimeType: string; title: string }): Promise<void>;
}
