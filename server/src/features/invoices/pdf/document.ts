import PDFDocument from 'pdfkit';

/** A PDF whose text can say what it reads as when copied. */
export class Document extends PDFDocument {
  readsAs: string | undefined;

  // Readers misplace such a span unless it lies inside the text object, which pdfkit cannot do.
  override addContent(operator: string): this {
    if (this.readsAs && operator === 'ET') this.endMarkedContent();
    super.addContent(operator);
    if (this.readsAs && operator === 'BT') this.markContent('Span', { actual: this.readsAs });
    return this;
  }
}
