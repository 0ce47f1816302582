import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';
import { textOf } from '../testing/pdfText';
import { sampleLines, sampleRevision } from '../testing/sampleRevision';
import { drawInvoice } from './drawInvoice';

/** Each page's pieces of text, with their boxes. */
async function pagesOf(revision) {
  const pdf = await getDocumentProxy(new Uint8Array(await drawInvoice(revision)));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .filter(({ str }) => str.trim())
        .map(({ str, width, height, transform: [, , , , x, y] }) => ({
          str,
          x,
          y,
          right: x + width,
          top: y + height * 0.8,
        })),
    );
  }
  return pages;
}

function expectNoOverlap(page) {
  const overlaps = (a, b) => a.x < b.right - 1 && b.x < a.right - 1 && a.y < b.top && b.y < a.top;
  expect(page.filter((a, index) => page.slice(index + 1).some((b) => overlaps(a, b)))).toEqual([]);
  expect(page.filter(({ x, y, right }) => x < 47 || right > 549 || y < 25)).toEqual([]);
}

it('lays out every length from 1 to 70 lines', async () => {
  for (let count = 1; count <= 70; count++) {
    const pages = await pagesOf(sampleRevision(sampleLines(count)));
    const found = (pattern, pieces = pages.flat()) =>
      pieces.filter(({ str }) => pattern.test(str)).length;
    for (const page of pages) {
      expectNoOverlap(page);
      expect(found(/DESCRIPTION/, page)).toBe(1);
    }
    expect([found(/\d\d:\d\d/), found(/Total/), found(/Total/, pages.at(-1))]).toEqual([
      count,
      1,
      1,
    ]);
    if (count <= 22) expect(pages).toHaveLength(1);
  }
}, 60_000);

it('wraps the longest text that each field takes', async () => {
  const revision = sampleRevision(sampleLines(3, ['W'.repeat(300), 'word '.repeat(60)]), {
    number: `${'W'.repeat(12)}99999999`,
    revision: 12,
    currency: 'AED',
    total: '9999999990.00',
    reference: 'W'.repeat(80),
    note: 'n\n'.repeat(500),
    changes: ['c'.repeat(400)],
  });
  Object.assign(revision.sender, {
    name: 'W'.repeat(80),
    details: 'd\n'.repeat(300),
    bankDetails: 'b\n'.repeat(300),
  });
  const pages = await pagesOf(revision);
  pages.forEach(expectNoOverlap);
  const counts = ['n', 'd', 'b'].map(
    (letter) => pages.flat().filter(({ str }) => str === letter).length,
  );
  expect(counts).toEqual([500, 300, 300]);
});

it('prints names in any common script, and they copy unchanged', async () => {
  const copied = [
    'Tŷ Pilates',
    'Thiền buổi sáng',
    'Γιόγκα',
    '瑜伽',
    'ヨガ',
    '요가',
    'იოგა',
    'Յոգա',
    'ዮጋ',
    'יוגה',
    'योग',
  ];
  const shaped = [
    'يوغا',
    'प्रिया',
    'শিক্ষা',
    'வகுப்பு',
    'ਸਿੰਘ',
    'વર્ગ',
    'తరగతి',
    'ಯೋಗ ಶಿಕ್ಷಣ',
    'യോഗ ക്ലാസ്',
    'โยคะ',
    'ශ්‍රී යෝග පන්තිය',
    'ຫ້ອງຮຽນໂຍຄະ',
    'ថ្នាក់យោគៈ ស្រីពៅ',
    'Hot 🔥',
  ];
  const revision = sampleRevision(
    sampleLines(copied.length + shaped.length, [...copied, ...shaped]),
  );
  revision.sender.name = 'Łucja Żółć';
  revision.payer.name = 'Студия Йога';
  const text = await textOf(await drawInvoice(revision));
  for (const name of ['Łucja Żółć', 'Студия Йога', ...copied]) expect(text).toContain(name);
  expect(text).not.toContain('\ufffd');
}, 30_000);

it('keeps a letter readable that an earlier PDF drew only under an accent', async () => {
  for (const description of ['Ẑ Ĵ Ķ', 'Z J K']) {
    expect(
      await textOf(await drawInvoice(sampleRevision(sampleLines(1, [description])))),
    ).toContain(description);
  }
});

it('gives the same file whatever was drawn before, with its own rarer letters', async () => {
  const drawWith = (note) => drawInvoice(sampleRevision(sampleLines(3), { note }));
  const notes = ['Zoë', 'Øyvind', 'Plain'];
  const first = [];
  for (const note of notes) first.push(await drawWith(note));
  for (const index of [1, 0, 0, 2]) expect(await drawWith(notes[index])).toEqual(first[index]);
  // A font cut for one and reused for another would have the same length in both.
  const fontLength = (file) => {
    const text = file.toString('latin1');
    const [, id] = /FontFile2 (\d+)/.exec(text);
    return new RegExp(`\\n${id} 0 obj\\s*<<\\s*/Length (\\d+)`).exec(text)[1];
  };
  expect(new Set(first.map(fontLength)).size).toBe(3);
});
