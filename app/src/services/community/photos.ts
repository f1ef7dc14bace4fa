import { PHOTO_SIDE, type UploadedImage, type User } from '@certspar/core';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { callApi } from '../api';

/** A JPEG on the device, ready to upload. */
type Photo = ImageResult;

export class PhotoAccessDenied extends Error {}

const UPLOAD_LIMIT_MS = 90_000;

/** Also turns an iPhone's HEIC, which the server cannot read, into a JPEG. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<Photo> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) {
    editor.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await editor.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
}

/** Asks for photo access, and then for a photo. Null when the learner picks none. */
export async function pickPhoto(): Promise<Photo | null> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) {
    throw new PhotoAccessDenied("Photo access is off. You can allow it in your phone's settings.");
  }
  try {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
    return asset ? await shrink(asset) : null;
  } catch (cause) {
    throw new Error("That file can't be opened as a photo. Choose another.", { cause });
  }
}

// A phone and a browser put files into forms in different ways, but send plain bytes alike.
const asBody = ({ base64 = '' }: Photo) => ({
  data: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer,
  headers: { 'Content-Type': 'image/jpeg' },
  timeout: UPLOAD_LIMIT_MS,
});

export const uploadPhoto = (photo: Photo) =>
  callApi<UploadedImage>({ method: 'POST', url: '/v1/images', ...asBody(photo) });

export const putAvatar = (photo: Photo) =>
  callApi<User>({ method: 'PUT', url: '/v1/me/avatar', ...asBody(photo) });

export const deleteAvatar = () => callApi<User>({ method: 'DELETE', url: '/v1/me/avatar' });
