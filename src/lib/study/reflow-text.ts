export interface Paragraph {
  kind: 'numbered' | 'bullet' | 'plain' | 'tableRow';
  /** The bullet or number, which `text` excludes. */
  marker: string;
  text: string;
  /** The level in the outline, from 0. */
  depth: number;
}

const bulletPattern = /^[●◎○☆]/;

const numberPatterns = [
  /^[壹貳贰參参叁肆伍陸陆柒捌玖拾一二三四五六七八九十]+、/,
  /^（[一二三四五六七八九十]+）(?!、)/,
  /^\((?:\d+|[a-z])\)(?!、)/i,
  /^(?:\d+|[a-z])\.(?![\da-z]\.|\d)/i,
  // A dictionary sense: 1) 1a) 1a2)
  /^\d{1,2}(?:[a-z]\d*)*\)/,
];

const tableLinePattern = /^[\u2500-\u257f]/;
const tableBorderPattern = /^[\u2500-\u257f\s]+$/;

function classifyLine(line: string): Omit<Paragraph, 'depth'> {
  if (tableLinePattern.test(line)) return { kind: 'tableRow', marker: '', text: line };
  const pattern = [bulletPattern, ...numberPatterns].find((candidate) => candidate.test(line));
  const marker = pattern?.exec(line)?.[0];
  if (marker === undefined) return { kind: 'plain', marker: '', text: line };
  const kind = pattern === bulletPattern ? 'bullet' : 'numbered';
  return { kind, marker, text: line.slice(marker.length).trimStart() };
}

/** Joins the hard-wrapped lines of each paragraph with `separator`. */
export function reflowText(text: string, separator: '' | ' '): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let openParagraph: Paragraph | null = null;
  let ancestorIndents: number[] = [];

  for (const line of text.split('\n')) {
    if (line.trim() === '' || tableBorderPattern.test(line)) {
      openParagraph = null;
      continue;
    }
    const content = classifyLine(line.trim());
    if (openParagraph && content.kind === 'plain') {
      openParagraph.text += separator + content.text;
      continue;
    }
    const indent = line.search(/\S/);
    ancestorIndents = [...ancestorIndents.filter((value) => value < indent), indent];
    const paragraph = { ...content, depth: ancestorIndents.length - 1 };
    paragraphs.push(paragraph);
    openParagraph = content.kind === 'tableRow' ? null : paragraph;
  }
  return paragraphs;
}

/** Returns the cells between the box-drawing characters of a table row. */
export function splitTableRow(text: string): string[] {
  return (text.match(/[^\u2500-\u257f]+/g) ?? []).map((cell) => cell.trim());
}
