export interface PickedFile {
  /** Temporary `file://` or `content://` URI. `FileStore.saveFile` makes a durable copy. */
  uri: string;
  name: string;
  /** The type that the picker reports, or `UNKNOWN_MIME`. The server checks the real type. */
  mime: string;
  sizeBytes: number;
}

export const UNKNOWN_MIME = 'application/octet-stream';

export type PickResult =
  | {status: 'picked'; files: PickedFile[]}
  | {status: 'cancelled'}
  | {status: 'failed'; reason: 'camera_unavailable' | 'permission_denied' | 'unreadable'};

export interface FilePickerService {
  /** Requires the `camera` permission. */
  takePhoto(): Promise<PickResult>;
  /** Requires the `photos` permission. Older Android pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  /** Offers PDFs and images. Requires no permission and has no count limit. */
  pickDocuments(): Promise<PickResult>;
}
