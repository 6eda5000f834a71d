import { SaxesParser } from "saxes";

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  /** Text and elements, in document order. */
  content: (XmlElement | string)[];
}

const MAX_DEPTH = 100;

/** Setting up a parser for each record would cost time, so one serves until it fails. */
let parse = createParser();

/** Throws when the XML is not well formed. */
export function parseElement(xml: string): XmlElement {
  try {
    return parse(xml);
  } catch (error) {
    parse = createParser();
    throw error;
  }
}

function createParser(): (xml: string) => XmlElement {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const document: XmlElement = { name: "", attributes: {}, content: [] };
  const ancestors: XmlElement[] = [];
  let current = document;
  const add = (node: XmlElement | string): void => {
    // Most elements hold one node, and a push onto an empty array reserves room for 17.
    if (current.content.length === 0) current.content = [node];
    else current.content.push(node);
  };
  parser.on("text", add);
  parser.on("cdata", add);
  parser.on("opentag", ({ name, attributes }) => {
    const element: XmlElement = { name, attributes, content: [] };
    add(element);
    if (ancestors.push(current) > MAX_DEPTH) parser.fail(`nested over ${MAX_DEPTH} deep.`);
    current = element;
  });
  let lastClosed = document;
  parser.on("closetag", () => {
    lastClosed = current;
    current = ancestors.pop() ?? document;
  });
  return (xml) => {
    parser.write(xml).close();
    document.content = [];
    return lastClosed;
  };
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  if (parent) for (const node of parent.content) if (isNamed(node, name)) return node;
  return undefined;
}

export function children(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.content.filter((node) => isNamed(node, name)) ?? [];
}

function isNamed(node: XmlElement | string, name: string): node is XmlElement {
  return typeof node !== "string" && node.name === name;
}
