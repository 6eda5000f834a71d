type Attributes = Record<string, string>;
type Child = string | false | undefined;

function escapeXml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

/** An element around other elements, of which the absent ones are left out. */
export function element(name: string, children: Child[], attributes: Attributes = {}): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join("")}>${children.filter(Boolean).join("")}</${name}>`;
}

export function textElement(name: string, text: string | number, attributes?: Attributes): string {
  return element(name, [escapeXml(String(text))], attributes);
}
