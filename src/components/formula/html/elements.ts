type Attributes = Record<string, string | number | boolean | undefined>;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An attribute whose value is false or undefined is left out. */
export function renderOpeningTag(name: string, attributes: Attributes): string {
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([key, value]) => (value === true ? key : `${key}="${escapeHtml(String(value))}"`));
  return `<${[name, ...attributeTexts].join(' ')}>`;
}

/** `children` are HTML. Use renderTextElement for plain text. */
export function renderElement(name: string, attributes: Attributes, ...children: string[]): string {
  return `${renderOpeningTag(name, attributes)}${children.join('')}</${name}>`;
}

export function renderTextElement(name: string, attributes: Attributes, text: string): string {
  return renderElement(name, attributes, escapeHtml(text));
}
