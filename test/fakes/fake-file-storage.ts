import type { FileStorage } from '@/services/file-storage';

export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 10_000_000_000;

  getUri = (path) => `file:///documents/${path}`;
  getSize = (path) => this.files.get(path)?.length ?? 0;
  getFreeBytes = () => this.freeBytes;
  listFiles = (directory) => [...this.files.keys()].filter((path) => path.startsWith(directory));
  readBytes = async (path, byteCount) => this.getContent(path).subarray(0, byteCount);
  delete = (path) => void this.files.delete(path);

  move = (sourcePath, destinationPath) => {
    this.files.set(destinationPath, this.getContent(sourcePath));
    this.files.delete(sourcePath);
  };

  /** Like expo-file-system on Android, it leaves a partial file after a failure. */
  download = async (url, path, { headers, signal, onProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
    this.files.set(path, new Uint8Array());
    for await (const chunk of response.body) {
      this.files.set(path, new Uint8Array(Buffer.concat([this.getContent(path), chunk])));
      onProgress({ bytesWritten: this.getSize(path), totalBytes });
    }
  };

  private getContent(path) {
    const content = this.files.get(path);
    if (!content) throw new Error(`file does not exist: ${path}`);
    return content;
  }
}
