import PDFDocument from 'pdfkit';

/** A PDF whose text is placed by its caller, and can say what it reads as when copied. */
export class Document extends PDFDocument {
  readsAs: string | undefined;
  // pdfkit would make a buffer of each.
  private readonly operators = new Map<PDFKit.PDFPage, string[]>();
  private ink: { colour: PDFKit.Mixins.ColorValue; page: PDFKit.PDFPage } | undefined;

  constructor(options: PDFKit.PDFDocumentOptions) {
    super({ ...options, autoFirstPage: false, bufferPages: true });
  }

  // Readers misplace such a span unless it lies inside the text object, which pdfkit cannot do.
  override addContent(operator: string): this {
    if (this.readsAs && operator === 'ET') this.endMarkedContent();
    const earlier = this.operators.get(this.page);
    if (earlier) earlier.push(operator);
    else this.operators.set(this.page, [operator]);
    if (this.readsAs && operator === 'BT') this.markContent('Span', { actual: this.readsAs });
    return this;
  }

  /** Embeds some text's glyphs in the current font, without drawing them. */
  embed(text: string, options: PDFKit.Mixins.TextOptions): void {
    const drawn = this.operators.get(this.page) ?? [];
    this.operators.delete(this.page);
    this.text(text, 0, 0, options);
    this.operators.set(this.page, drawn);
  }

  // Most text has the colour of the text before it, and colours would be a third of a page's size.
  override fillColor(colour: PDFKit.Mixins.ColorValue): this {
    if (this.ink?.colour === colour && this.ink.page === this.page) return this;
    this.ink = { colour, page: this.page };
    return super.fillColor(colour);
  }

  // pdfkit measures each text twice over, for underlines and a cursor that nothing here uses.
  override widthOfString(): number {
    return 0;
  }

  override end(): void {
    for (const [page, operators] of this.operators) {
      page.write(Buffer.from(`${operators.join('\n')}\n`, 'latin1'));
    }
    super.end();
  }
}
