// The free edition of xlsx writes neither fonts, alignment nor frozen rows, so they are added to the
// XML of its template.

const FONTS_PATTERN = /<fonts count="1"><font>(.*?)<\/font><\/fonts>/;
const CELL_STYLES_PATTERN = /<cellXfs count="(\d+)">(.*?)<\/cellXfs>/;
const SHEET_VIEWS_PATTERN = /<sheetViews>.*<\/sheetViews>/;
const HEADER_CELL_PATTERN = /<c r="[A-Z]+1"/g;

const FROZEN_HEADER_VIEW =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' +
  '</sheetView></sheetViews>';

// The indent keeps a right-aligned header clear of its filter button.
const HEADER_STYLES = ['horizontal="left"', 'horizontal="right" indent="2"'].map(
  alignment =>
    `<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1"><alignment ${alignment}/></xf>`,
);

/** Returns `stylesXml` with the bold header styles, and the index of the first of them. */
export function addHeaderStyles(stylesXml) {
  const headerStyleIndex = Number(CELL_STYLES_PATTERN.exec(stylesXml)[1]);
  const styleCount = headerStyleIndex + HEADER_STYLES.length;
  return {
    headerStyleIndex,
    stylesXml: stylesXml
      .replace(FONTS_PATTERN, '<fonts count="2"><font>$1</font><font><b/>$1</font></fonts>')
      .replace(
        CELL_STYLES_PATTERN,
        `<cellXfs count="${styleCount}">$2${HEADER_STYLES.join('')}</cellXfs>`,
      ),
  };
}

/** Freezes the header row of `sheetXml`, and aligns each header like the cells of its column. */
export function styleHeaderRow(sheetXml, columns, headerStyleIndex) {
  const styleIndexes = columns.map(({ type }) =>
    ['text', 'boolean'].includes(type) ? headerStyleIndex : headerStyleIndex + 1,
  );
  return sheetXml
    .replace(SHEET_VIEWS_PATTERN, FROZEN_HEADER_VIEW)
    .replace(HEADER_CELL_PATTERN, cellStart => `${cellStart} s="${styleIndexes.shift()}"`);
}
