interface CredentialJson<Response> {
  id: string;
  rawId: string;
  type: "public-key";
  response: Response;
  clientExtensionResults: object;
}

/** Adds the constant and redundant WebAuthn fields, which the API does not require of clients. */
export function toCredentialJson<Response>({
  id,
  response,
}: {
  id: string;
  response: Response;
}): CredentialJson<Response> {
  return { id, rawId: id, type: "public-key", response, clientExtensionResults: {} };
}
