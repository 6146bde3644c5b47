type Attributes = Record<string, string | number | boolean | undefined>;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An attribute whose value is false or undefined is left out. */
export function renderOpeningTag(name: string, attributes: Attributes): string {
  let tag = `<${name}`;
  for (const key of Object.keys(attributes)) {
    const value = attributes[key];
    if (value === true) {
      tag += ` ${key}`;
    } else if (value !== undefined && value !== false) {
      tag += ` ${key}="${escapeHtml(String(value))}"`;
    }
  }
  return `${tag}>`;
}

/** `children` are HTML. Use renderTextElement for plain text. */
export function renderElement(name: string, attributes: Attributes, ...children: string[]): string {
  return `${renderOpeningTag(name, attributes)}${children.join('')}</${name}>`;
}

export function renderTextElement(name: string, attributes: Attributes, text: string): string {
  return renderElement(name, attributes, escapeHtml(text));
}
