import type { XmlElement } from "./element";
import { grouped, subscript, superscript } from "./scripts";

/** An element's words on one line, without markup. Null when it is absent or blank. */
export function textOf(element: XmlElement | undefined): string | null {
  return element ? oneLine(inlineText(element)) : null;
}

/** The distinct texts of several elements. */
export function textsOf(elements: (XmlElement | undefined)[]): string[] {
  return [...new Set(elements.map(textOf))].filter((text) => text !== null);
}

export function oneLine(text: string | undefined): string | null {
  return text?.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, " ").trim() || null;
}

function inlineText(element: XmlElement): string {
  let text = "";
  for (const node of element.content) text += typeof node === "string" ? node : markupText(node);
  return text;
}

function markupText(element: XmlElement): string {
  switch (localName(element)) {
    case "sup":
      return superscript(inlineText(element));
    case "sub":
      return subscript(inlineText(element));
    case "math":
      return mathText(element);
    case "DispFormula":
    case "p":
    case "br":
      return ` ${inlineText(element)} `;
    default:
      return inlineText(element);
  }
}

/** MathML as it would be typed on one line. The white space between its elements is only layout. */
function mathText(element: XmlElement): string {
  const parts = element.content
    .filter((node) => typeof node !== "string" || node.trim() !== "")
    .map((node) => (typeof node === "string" ? node.trim() : mathText(node)));
  const [first = "", second = "", third = ""] = parts.map((part) => part.trim());
  switch (localName(element)) {
    case "mtext":
      return inlineText(element);
    case "mspace":
      return " ";
    case "msup":
      return first + superscript(second);
    case "msub":
    case "munder":
      return first + subscript(second);
    case "msubsup":
    case "munderover":
      return first + subscript(second) + superscript(third);
    case "mover":
      return first + (ACCENTS.get(second) ?? superscript(second));
    case "mfrac":
      // The spaces keep 3½ from reading as 31/2.
      return ` ${grouped(first)}/${grouped(second)} `;
    case "msqrt":
      return `√${grouped(parts.join(""))}`;
    case "mroot":
      return `${superscript(second)}√${grouped(first)}`;
    case "mfenced": {
      const { open = "(", close = ")", separators = "," } = element.attributes;
      return open + parts.join(separators.charAt(0)) + close;
    }
    case "mtable":
      return parts.join("; ");
    case "mtr":
      return parts.join(" ");
    case "semantics":
      // The other parts repeat the formula in TeX or the like.
      return first;
    default:
      return parts.join("");
  }
}

/** Marks set over a letter, as combining characters. */
const ACCENTS = new Map([
  [".", "\u0307"],
  ["˙", "\u0307"],
  ["¯", "\u0304"],
  ["‾", "\u0304"],
  ["^", "\u0302"],
  ["~", "\u0303"],
]);

function localName({ name }: XmlElement): string {
  return name.slice(name.indexOf(":") + 1);
}
