import { extractText } from 'unpdf';

// PDF.js needs this global, which Node has only from version 22.
globalThis.Iterator ??= Object.assign(function () {}, {
  prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())),
});

/** The text of a PDF, as a reader would copy it. */
export async function textOf(pdf) {
  return (await extractText(new Uint8Array(pdf))).text.join('\n');
}
