export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export type Params = Partial<Record<string, string>>;

export function textReply(status: number, type: string, body: string): Reply {
  return { status, headers: { "content-type": `${type}; charset=UTF-8` }, body };
}

export function jsonReply(status: number, value: object): Reply {
  return textReply(status, "application/json", JSON.stringify(value));
}

export function xmlReply(root: string): Reply {
  return textReply(200, "text/xml", `<?xml version="1.0" ?>\n${root}`);
}

export function searchReply(esearchresult: object): Reply {
  return jsonReply(200, { header: { type: "esearch", version: "0.3" }, esearchresult });
}

/** PubMed words an outage and an empty query alike; only the cause at the end differs. */
export function searchFailure(cause: string): Reply {
  return searchReply({
    ERROR: `Search Backend failed: Search is temporarily unavailable. Details: ${cause}`,
  });
}

export function emptyTermReply(): Reply {
  return searchFailure("Empty Term in the request");
}

/** PubMed leaves a raw line feed inside this string, so the reply is not valid JSON. */
export function pastCapReply(): Reply {
  const reply = searchReply({
    ERROR: "Search Backend failed: Exception:\n'retstart' cannot be larger than 9998.",
  });
  return { ...reply, body: reply.body.replace("\\n", "\n") };
}
