/** The characters that canvas text may use. The canvas font lacks ∇ ∧ ∨ ∪ ∩ ᵀ, among others. */
export const CANVAS_GLYPHS = [
  ' !"#$%&\'()*+,-./0123456789:;<=>?@[\\]^_{|}~',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  'αβγδεζηθκλμνξπρστφχψωΓΔΘΛΠΣΦΨΩ',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿᵏˣ₀₁₂₃₄₅₆₇₈₉₊₋ₙₖᵢₓ',
  '−×÷·±≤≥≠≈∞√∂∫∑°′″–…←→↑↓↔¬∅✓✗½¼¾',
].join('');

/** Each glyph's advance at a font size of 1. */
export type GlyphWidths = Record<string, number>;

export function measureText(text: string, fontSize: number, glyphWidths: GlyphWidths): number {
  'worklet';
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += glyphWidths[text[index]] ?? 1;
  }
  return width * fontSize;
}
