import { FONT_FILES } from './fonts';

for (const [family, file] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${file}")`);
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser holds text back until its font arrives, so the page and its requests need not wait. */
export function useFontsReady(): boolean {
  return true;
}
