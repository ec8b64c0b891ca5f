interface PdfPage {
  heading: string;
  lines: string[];
}

function drawPage({heading, lines}: PdfPage): string {
  return [
    '0.08 0.39 0.84 rg 0 632 612 160 re f',
    `BT 1 g /Bold 44 Tf 56 690 Td (${heading}) Tj ET`,
    `BT 0.1 g /Regular 24 Tf 52 TL 56 600 Td ${lines.map(line => `(${line}) '`).join(' ')} ET`,
  ].join('\n');
}

/** Builds a Letter-size PDF from ASCII text without parentheses or backslashes. */
export function composePdf(pages: PdfPage[], trailerEntries = ''): Buffer {
  const fonts =
    '/Regular <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> ' +
    '/Bold <</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>';
  const getPageNumber = (index: number): number => 3 + index * 2;
  const pageReferences = pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pageReferences}]/MediaBox[0 0 612 792]/Resources<</Font<<${fonts}>>>>>>`,
    ...pages
      .map(drawPage)
      .flatMap((content, index) => [
        `<</Type/Page/Parent 2 0 R/Contents ${getPageNumber(index) + 1} 0 R>>`,
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
      ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailerEntries}>>`;
  return Buffer.from(`${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}
