import { promisify } from 'node:util';
import { crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

export interface ZipEntry {
  name: string;
  /** Text is compressed. Bytes are taken to be a PDF or photo, which is compressed already. */
  content: string | Buffer;
}

const DEFLATED = 8;

/** Takes one file at a time, and deflates with Node's zlib: fflate's own starts a thread for each. */
export async function zipOf(entries: AsyncIterable<ZipEntry>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { name, content } of entries) {
    const isText = typeof content === 'string';
    const bytes = isText ? Buffer.from(content) : content;
    const packed = isText
      ? await promisify(deflateRaw)(bytes, { level: 1, chunkSize: 2 ** 20 })
      : deflateRawSync(bytes, { level: 0 });
    const file: ZipInputFile = {
      filename: name,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATED,
    };
    zip.add(file);
    file.ondata?.(null, packed, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
