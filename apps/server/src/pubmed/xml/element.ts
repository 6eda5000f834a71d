import { SaxesParser } from "saxes";

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  /** Text and elements, in document order. */
  content: (XmlElement | string)[];
}

const MAX_DEPTH = 100;

/** Throws when the XML is not well formed. */
export function parseElement(xml: string): XmlElement {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const document: XmlElement = { name: "", attributes: {}, content: [] };
  const ancestors: XmlElement[] = [];
  let current = document;
  const addText = (text: string): void => {
    current.content.push(text);
  };
  parser.on("text", addText);
  parser.on("cdata", addText);
  parser.on("opentag", ({ name, attributes }) => {
    const element: XmlElement = { name, attributes, content: [] };
    current.content.push(element);
    if (ancestors.push(current) > MAX_DEPTH) parser.fail(`nested over ${MAX_DEPTH} deep.`);
    current = element;
  });
  let lastClosed = document;
  parser.on("closetag", () => {
    lastClosed = current;
    current = ancestors.pop() ?? document;
  });
  parser.write(xml).close();
  return lastClosed;
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.content.find((node) => isNamed(node, name));
}

export function children(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.content.filter((node) => isNamed(node, name)) ?? [];
}

function isNamed(node: XmlElement | string, name: string): node is XmlElement {
  return typeof node !== "string" && node.name === name;
}
