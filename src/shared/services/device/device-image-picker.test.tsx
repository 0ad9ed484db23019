import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';

import { deviceFileStore } from './device-file-store';
import { deviceImagePicker } from './device-image-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}));

const picker = jest.mocked(Picker);
const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
const resize = jest.fn();

function createPickerResult(width = 3000, height = 4000) {
  const assets = [{ uri: deviceFileStore.getUri('cache/original.heic'), width, height }];
  return { canceled: false as const, assets };
}

beforeEach(() => {
  jest.clearAllMocks();
  const renderAsync = async () => ({ saveAsync, release() {} });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync, release() {} });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns a smaller JPEG and deletes the original, which holds the EXIF tags', async () => {
  await deviceFileStore.writeText('cache/original.heic', 'EXIF');
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult());

  const result = await deviceImagePicker.pickImages('library');

  expect(result).toEqual({ status: 'picked', uris: ['file:///encoded.jpg'] });
  expect(resize).toHaveBeenCalledWith({ height: 2560 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(await deviceFileStore.hasFile('cache/original.heic')).toBe(false);
});

test('does not enlarge a small image', async () => {
  picker.launchCameraAsync.mockResolvedValue(createPickerResult(800, 600));

  await deviceImagePicker.pickImages('camera');

  expect(resize).not.toHaveBeenCalled();
});

test('does not open the camera after a denial', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceImagePicker.pickImages('camera')).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a permission rejected during the launch as a denial', async () => {
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await deviceImagePicker.pickImages('camera')).toEqual({ status: 'denied' });
});

test('reports a cancellation', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickImages('camera')).toEqual({ status: 'canceled' });
});

test.each([
  [null, []],
  [{ canceled: true, assets: null }, []],
  [createPickerResult(), ['file:///encoded.jpg']]
])('maps the pending result %j', async (pendingResult, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await deviceImagePicker.takePendingImages()).toEqual(expectedUris);
});

test('rejects when the pending result is an error', async () => {
  picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_IO', message: 'unreadable' });

  await expect(deviceImagePicker.takePendingImages()).rejects.toThrow('ERR_IO');
});
