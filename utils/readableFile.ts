/** A file whose size is known before any of it is read. */
export interface ReadableFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}
