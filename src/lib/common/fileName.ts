// 60 characters stay under the usual limit of 255 bytes in any script.
const LONGEST_NAME = 60;

/** Users' text as a file name, without its extension, that phones, Windows and zip files all accept. */
export function safeFileName(text: string): string {
  const plain = text
    .replace(/[\u0000-\u001f\u007f\u200e\u200f\u202a-\u202e\u2066-\u2069\s]+/g, ' ')
    .replace(/[/\\:*?"<>|#%[\]{}^`]+/g, '-');
  const name = [...plain]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
  return name === '' ? 'file' : name;
}
