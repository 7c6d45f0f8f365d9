export type PhotoSource = 'camera' | 'gallery';

export type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'cameraUnavailable' | 'unreadable' };

/** Leaves files in the temporary directory, and does not report all of them. */
export interface ImagePicker {
  /** `maxSize` limits both sides, in pixels. */
  pickImage(source: PhotoSource, maxSize: number): Promise<ImagePickResult>;
}

export interface CameraPermission {
  /** Asks the user on first use. Resolves to whether the camera may be opened. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
