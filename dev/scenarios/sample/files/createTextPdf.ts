const LINE = /\S.{0,87}(?=\s|$)|\S+/g;

/** Returns a one-page PDF with a text layer. Characters outside ASCII are dropped. */
export function createTextPdf(title: string, paragraphs: string[]): Uint8Array {
    const lines = paragraphs.flatMap((paragraph) => ["", ...(paragraph.match(LINE) ?? [])]);
    const content = [
        `BT 72 760 Td 17 TL /Serif 22 Tf ${formatPdfString(title)} Tj /Serif 12 Tf`,
        ...lines.map((line) => `${formatPdfString(line)} '`),
        "ET",
    ].join("\n");
    const objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Serif 5 0 R >> >> >>",
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
        "<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>",
    ];

    let body = "%PDF-1.4\n";
    let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
    return new TextEncoder().encode(body + crossReferences + trailer);
}

function formatPdfString(text: string): string {
    return `(${text.replace(/[^ -~]/g, "").replace(/[()\\]/g, "\\$&")})`;
}
