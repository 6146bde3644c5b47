import { CANVAS_GLYPHS } from '@/visualizers/layout/glyphs';
import { collidesWith } from '@/visualizers/layout/placedText';
import { placeText } from '@/visualizers/layout/placeText';
import { listFields, resolveControls } from '@/visualizers/model/fields';
import { formatReadoutValue } from '@/visualizers/model/formatReadout';
import { containsPixel } from '@/visualizers/model/view';

const MALFORMED_TEXT = /NaN|Infinity|\[object|\bnull\b(?! (space|hypothesis))|[-−]0\.0+(?![\d.])/;

function hasNonFiniteNumber(node) {
  if (typeof node === 'object' && node !== null) {
    return Object.values(node).some(hasNonFiniteNumber);
  }
  return typeof node === 'number' && !Number.isFinite(node);
}

function listReadoutTexts({ figures, message, details = [], tables = [], steps = [] }) {
  const values = [
    ...[...figures, ...details].flatMap(({ label, value }) => [label, value]),
    ...tables.flatMap((table) => table.rows.flat()),
    ...steps,
    message?.title ?? '',
    message?.detail ?? '',
  ];
  return values.map((value) => formatReadoutValue(value, 4));
}

function findMarkFaults(mark) {
  const faults = hasNonFiniteNumber(mark)
    ? [`non-finite ${mark.color} ${mark.kind ?? 'handle'}`]
    : [];
  for (const { text = '' } of mark.entries ?? [mark]) {
    const hasMissingGlyph = [...text].some((glyph) => !CANVAS_GLYPHS.includes(glyph));
    if (hasMissingGlyph || MALFORMED_TEXT.test(text)) {
      faults.push(`canvas text "${text}" is malformed or is outside CANVAS_GLYPHS`);
    }
  }
  return faults;
}

function findFieldFaults({ visualizer, info, scene }) {
  const fields = resolveControls(visualizer, info, scene).flatMap((control) =>
    listFields(control, scene.state, false),
  );
  const labels = fields.map((field) => field.label);
  const duplicates = labels.filter((label, index) => labels.indexOf(label) !== index);
  return duplicates.map((label) => `duplicate field label "${label}"`);
}

function isRagged({ columnLabels, rows }) {
  return rows.some((row) => row.length !== (columnLabels ?? rows[0]).length);
}

/** `opened` is the result of `openVisualizer`. */
export function findSceneFaults(opened) {
  const marksAndHandles = opened.pictures.flatMap(({ marks, handles }) => [...marks, ...handles]);
  const malformedTexts = listReadoutTexts(opened.readout).filter((text) =>
    MALFORMED_TEXT.test(text),
  );
  const raggedTables = (opened.readout.tables ?? []).filter(isRagged);
  return [
    ...opened.pictures.filter(({ view }) => hasNonFiniteNumber(view)).map(() => 'non-finite view'),
    ...marksAndHandles.flatMap(findMarkFaults),
    ...malformedTexts.map((text) => `malformed readout "${text}"`),
    ...raggedTables.map((table) => `ragged table "${table.title}"`),
    ...findFieldFaults(opened),
  ];
}

/** Finds text that overlaps other text or leaves its panel. */
export function findTextLayoutFaults(picture, glyphWidths) {
  const texts = placeText(picture, glyphWidths);
  return texts.flatMap((text, index) => {
    const corners = [
      { x: text.left, y: text.top },
      { x: text.left + text.width, y: text.top + text.height },
    ];
    if (!corners.every((corner) => containsPixel(picture.view, corner))) {
      return [`"${text.text}" leaves the frame`];
    }
    return collidesWith(text, texts.slice(0, index), -1)
      ? [`"${text.text}" overlaps other text`]
      : [];
  });
}
