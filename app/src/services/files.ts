export interface Files {
  /** Returns the value that `FormData` needs to upload the local file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes the local copies of picked photos and recorded clips. */
  deleteTemporaryMedia(): void;
}
