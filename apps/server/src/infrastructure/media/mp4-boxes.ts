import { open } from 'node:fs/promises';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_LARGE_FIELD = 1;

/** Enough for 3 minutes at 60 frames a second with one fragment, which is two boxes, for each frame. */
const MAX_BOX_COUNT = 25_000;

/** Whether the file holds all of its top-level boxes. The demuxer reads a truncated file as a shorter video. */
export async function hasCompleteBoxes(filePath: string): Promise<boolean> {
  const fileHandle = await open(filePath);
  try {
    const { size: fileSize } = await fileHandle.stat();
    const header = Buffer.alloc(LARGE_BOX_HEADER_BYTES);
    let offset = 0;
    for (let boxCount = 0; boxCount < MAX_BOX_COUNT && offset + BOX_HEADER_BYTES <= fileSize; boxCount++) {
      await fileHandle.read({ buffer: header, position: offset });
      const sizeField = header.readUInt32BE();
      if (sizeField === SIZE_TO_END_OF_FILE) return true;
      const boxSize = sizeField === SIZE_IN_LARGE_FIELD ? Number(header.readBigUInt64BE(BOX_HEADER_BYTES)) : sizeField;
      if (boxSize < BOX_HEADER_BYTES) return false;
      offset += boxSize;
    }
    return offset === fileSize;
  } finally {
    await fileHandle.close();
  }
}
