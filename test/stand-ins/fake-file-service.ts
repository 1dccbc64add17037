export function createFakeFileService() {
  return {
    sharedFiles: [],
    /** The Buffer that the picker returns. `null` cancels. */
    pickedBytes: null,
    async shareFile(file) {
      this.sharedFiles.push(file);
    },
    async pickFile() {
      const bytes = this.pickedBytes;
      return bytes && { sizeBytes: bytes.length, readBytes: async () => new Uint8Array(bytes) };
    },
  };
}
