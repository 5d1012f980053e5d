const JPEG_START = [0xff, 0xd8];
const JPEG_START_OF_SCAN = [0xff, 0xda];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44];

/** Returns whether `bytes` is a JPEG or a PNG that lacks its end marker. */
export function isImageTruncated(bytes: Uint8Array): boolean {
  if (matchesAt(bytes, PNG_START, 0)) return !occursAfter(bytes, PNG_END, 0);
  if (matchesAt(bytes, JPEG_START, 0)) return !occursAfter(bytes, JPEG_END, findScanOffset(bytes));
  return false;
}

/** Skips the metadata segments, in which a thumbnail has an end marker of its own. */
function findScanOffset(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  let offset = JPEG_START.length;
  // A segment is a 2-byte marker, then a 2-byte length that counts itself and the payload.
  while (offset + 4 <= bytes.length) {
    if (matchesAt(bytes, JPEG_START_OF_SCAN, offset)) return offset;
    offset += 2 + view.getUint16(offset + 2);
  }
  return 0;
}

function occursAfter(bytes: Uint8Array, marker: number[], minOffset: number): boolean {
  for (let offset = bytes.length - marker.length; offset >= minOffset; offset--) {
    if (matchesAt(bytes, marker, offset)) return true;
  }
  return false;
}

function matchesAt(bytes: Uint8Array, marker: number[], offset: number): boolean {
  return marker.every((byte, index) => bytes[offset + index] === byte);
}
