export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's share sheet and file picker. */
export interface FileService {
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
