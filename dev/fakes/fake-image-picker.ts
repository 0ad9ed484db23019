import type { ImagePicker, ImageSource } from '@/shared/services';

/** Returns the URIs that the user selects; none means a cancellation. */
export type SelectImages = (source: ImageSource) => Promise<string[]>;

interface FakeImagePicker extends ImagePicker {
  selectImages: SelectImages;
  deniedSources: Set<ImageSource>;
  pendingUris: string[];
}

export function createFakeImagePicker(selectImages: SelectImages): FakeImagePicker {
  const picker: FakeImagePicker = {
    selectImages,
    deniedSources: new Set(),
    pendingUris: [],
    async pickImages(source) {
      if (picker.deniedSources.has(source)) return { status: 'denied' };
      const uris = await picker.selectImages(source);
      return uris.length > 0 ? { status: 'picked', uris } : { status: 'canceled' };
    },
    takePendingImages: async () => picker.pendingUris.splice(0)
  };
  return picker;
}
