/** The parts of expo-file-system that the adapters use, in memory. */

/** Each character of a value is one byte. */
export const contentsByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return this.getContainedUris().length > 0;
  }

  delete() {
    this.getContainedUris().forEach((uri) => contentsByUri.delete(uri));
  }

  private getContainedUris() {
    return [...contentsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  create() {
    contentsByUri.set(this.uri, '');
  }

  async write(text: string) {
    contentsByUri.set(this.uri, text);
  }

  async bytes() {
    return Buffer.from(contentsByUri.get(this.uri) ?? '', 'latin1');
  }

  async move(destination: File) {
    await destination.write(contentsByUri.get(this.uri) ?? '');
    this.delete();
  }
}
