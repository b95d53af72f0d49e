// The browser's stand-in for file addresses. Reading one back needs no request.
const blobs = new Map<string, Blob>();

export function addressOf(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function blobAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error(`There is no file at ${uri}.`);
  return blob;
}

export function forgetAddress(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
