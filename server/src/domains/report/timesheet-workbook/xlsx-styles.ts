const FONTS = {
  regular: '<sz val="10"/>',
  bold: '<b/><sz val="10"/>',
  title: '<b/><sz val="14"/>',
};

const FILL_COLORS = {
  header: 'DFE9FC',
  rest: 'E5E7EB',
  holiday: 'E4DAFD',
  late: 'FDE9C4',
  missing: 'FAD4D4',
  leave: 'CDEDF4',
};

const ALIGNMENTS = {
  text: 'horizontal="left"',
  label: 'horizontal="left" indent="1" shrinkToFit="1"',
  heading: 'horizontal="center" wrapText="1"',
  value: 'horizontal="center" shrinkToFit="1"',
};

/** The built-in number format `@`, which keeps a cell text even after someone edits it. */
const TEXT_FORMAT_ID = 49;
/** SpreadsheetML reserves the first two fills. */
const RESERVED_FILLS = ['none', 'gray125'];

interface CellFormat {
  font?: keyof typeof FONTS;
  fill?: keyof typeof FILL_COLORS;
  alignment?: keyof typeof ALIGNMENTS;
  hasBorder?: boolean;
  isNumeric?: boolean;
}

const CELL_FORMATS = {
  // The first format is that of every cell that is not written.
  plain: { alignment: 'text', hasBorder: false, isNumeric: true },
  title: { font: 'title', alignment: 'text', hasBorder: false },
  header: { font: 'bold', fill: 'header', alignment: 'heading' },
  restHeader: { font: 'bold', fill: 'rest', alignment: 'heading' },
  holidayHeader: { font: 'bold', fill: 'holiday', alignment: 'heading' },
  text: { alignment: 'label' },
  number: { isNumeric: true },
  working: {},
  rest: { fill: 'rest' },
  holiday: { fill: 'holiday' },
  late: { fill: 'late' },
  missing: { font: 'bold', fill: 'missing' },
  leave: { fill: 'leave' },
} satisfies Record<string, CellFormat>;

export type CellStyle = keyof typeof CELL_FORMATS;

const STYLE_NAMES = Object.keys(CELL_FORMATS);

export function getStyleIndex(style: CellStyle): number {
  return STYLE_NAMES.indexOf(style);
}

function renderList(tag: string, elements: string[]): string {
  return `<${tag} count="${elements.length}">${elements.join('')}</${tag}>`;
}

function renderCellFormat({
  font = 'regular',
  fill,
  alignment = 'value',
  hasBorder = true,
  isNumeric = false,
}: CellFormat): string {
  const fillId = fill ? RESERVED_FILLS.length + Object.keys(FILL_COLORS).indexOf(fill) : 0;
  return `<xf numFmtId="${isNumeric ? 0 : TEXT_FORMAT_ID}" fontId="${Object.keys(FONTS).indexOf(font)}"
    fillId="${fillId}" borderId="${Number(hasBorder)}" xfId="0"
    applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">
    <alignment vertical="center" ${ALIGNMENTS[alignment]}/></xf>`;
}

/** Returns the children of the `styleSheet` element. */
export function renderStyles(): string {
  const fonts = Object.values(FONTS).map((font) => `<font>${font}<name val="Arial"/></font>`);
  const fills = [
    ...RESERVED_FILLS.map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`),
    ...Object.values(FILL_COLORS).map(
      (color) =>
        `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`,
    ),
  ];
  const edges = ['left', 'right', 'top', 'bottom'].map(
    (edge) => `<${edge} style="thin"><color rgb="FFB6BCC8"/></${edge}>`,
  );
  return [
    renderList('fonts', fonts),
    renderList('fills', fills),
    renderList('borders', ['<border/>', `<border>${edges.join('')}</border>`]),
    renderList('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    renderList('cellXfs', Object.values(CELL_FORMATS).map(renderCellFormat)),
    renderList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  ].join('');
}
