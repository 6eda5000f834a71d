import { PubmedDocumentError } from "../errors";

const SET = "PubmedArticleSet";
const BOUNDARY = `<(/?)(${SET}|PubmedArticle|PubmedBookArticle|DeleteCitation|DeleteDocument)(?:\\s[^<>]*?)?(/?)>`;
const INSIDE_ENTRY = new RegExp(BOUNDARY, "g");
const BETWEEN_ENTRIES = new RegExp(`${BOUNDARY}|<!--[^]*?(?:-->|$)`, "g");

/** PubMed's largest records, with thousands of authors, take a few million characters. */
const MAX_ENTRY_LENGTH = 20_000_000;
const MAX_PROLOG_LENGTH = 100_000;
const NOT_PUBMED = `It is not PubMed XML: it has no <${SET}>.`;

/**
 * Cuts a document into the XML of its entries. An XML parser cannot find its feet again after a
 * fault, so each entry is parsed alone and a broken one costs only itself.
 */
export class EntrySplitter {
  private place: "prolog" | "set" | "entry" | "end" = "prolog";
  /** Text since the last boundary that needs no second look. */
  private scanned = "";
  /** The end of the last chunk, where a tag or a comment may be cut in two. */
  private unscanned = "";

  *split(chunk: string): Generator<string> {
    const text = this.unscanned + chunk;
    let start = 0;
    let end = text.length;
    for (;;) {
      const pattern = this.place === "entry" ? INSIDE_ENTRY : BETWEEN_ENTRIES;
      pattern.lastIndex = start;
      const match = pattern.exec(text);
      if (!match) {
        const lastTag = text.lastIndexOf("<");
        if (lastTag >= start && !text.includes(">", lastTag)) end = lastTag;
        break;
      }
      const [tag, closes, name, closesItself] = match;
      if (!name && !/^<!--[^]*-->$/.test(tag)) {
        end = match.index;
        break;
      }
      this.scanned += text.slice(start, match.index);
      start = match.index + tag.length;
      if (!name || (this.place === "prolog" && name !== SET)) continue;

      const isEntry = name !== SET;
      const finished = isEntry && closes ? this.scanned + tag : this.scanned;
      if (this.place === "set" && finished.includes("<ERROR>")) {
        throw new PubmedDocumentError("It is cut short by an error message from PubMed.");
      }
      // Outside an entry, a PMID means a record that lost its opening tag.
      if (this.place === "entry" || finished.includes("<PMID")) yield finished;
      const opens = !closes && !closesItself;
      if (isEntry) this.place = opens ? "entry" : "set";
      else this.place = opens ? "set" : "end";
      this.scanned = this.place === "entry" ? tag : "";
    }
    this.scanned += text.slice(start, end);
    this.unscanned = text.slice(end);
    this.refuseOverlong();
  }

  finish(): void {
    if (this.place === "prolog") {
      const isEmpty = (this.scanned + this.unscanned).trim() === "";
      throw new PubmedDocumentError(isEmpty ? "It is empty." : NOT_PUBMED);
    }
    if (this.place !== "end") {
      throw new PubmedDocumentError(`It is cut short: it ends before </${SET}>.`);
    }
  }

  private refuseOverlong(): void {
    const length = this.scanned.length + this.unscanned.length;
    if (this.place === "prolog" && length > MAX_PROLOG_LENGTH) {
      throw new PubmedDocumentError(NOT_PUBMED);
    }
    if (length > MAX_ENTRY_LENGTH) {
      throw new PubmedDocumentError(`It has a record of over ${MAX_ENTRY_LENGTH} characters.`);
    }
  }
}
