import { appParts } from '../config/parts';

/** The full address of a path that the server sent, such as an image's. */
export const serverUrl = (path: string) => appParts().apiUrl + path;
