import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";

import { cose, isoCBOR } from "@simplewebauthn/server/helpers";

export const PUBLIC_URL = "https://lamella.test";

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };
const GOOGLE_AAGUID = Buffer.from("ea9b8d664d011d213ce4b6b48cb575d4", "hex");

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  return isoCBOR.encode(
    new Map()
      .set(cose.COSEKEYS.kty, cose.COSEKTY.EC2)
      .set(cose.COSEKEYS.alg, cose.COSEALG.ES256)
      .set(cose.COSEKEYS.crv, cose.COSECRV.P256)
      .set(cose.COSEKEYS.x, Buffer.from(x, "base64url"))
      .set(cose.COSEKEYS.y, Buffer.from(y, "base64url")),
  );
}

function encodeAuthenticatorData({ rpId, isUserVerified = true, signCount = 0 }, extraFlags = 0) {
  const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
  const counter = Buffer.alloc(4);
  counter.writeUInt32BE(signCount);
  return Buffer.concat([hash("sha256", rpId, "buffer"), Buffer.of(flags), counter]);
}

function encodeClientData(type, { challenge, origin = PUBLIC_URL }) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** One ES256 credential. `overrides` sets `origin`, `rpId`, `isUserVerified` or `signCount`. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = credentialId.toString("base64url");

  function signData(authenticatorData, clientData) {
    const clientDataHash = hash("sha256", clientData, "buffer");
    return sign("sha256", Buffer.concat([authenticatorData, clientDataHash]), privateKey);
  }

  return {
    credentialId,

    createRegistration({ challenge, rp }, overrides = {}) {
      const authData = Buffer.concat([
        encodeAuthenticatorData({ rpId: rp.id, ...overrides }, FLAGS.attestedCredentialData),
        GOOGLE_AAGUID,
        Buffer.of(0, credentialId.length),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      const attestation = new Map()
        .set("fmt", "none")
        .set("attStmt", new Map())
        .set("authData", authData);
      const clientData = encodeClientData("webauthn.create", { challenge, ...overrides });
      const response = {
        clientDataJSON: clientData.toString("base64url"),
        attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString("base64url"),
      };
      return { challenge, credential: { id, response } };
    },

    createAssertion({ challenge, rpId }, overrides = {}) {
      const authenticatorData = encodeAuthenticatorData({ rpId, ...overrides });
      const clientData = encodeClientData("webauthn.get", { challenge, ...overrides });
      const response = {
        clientDataJSON: clientData.toString("base64url"),
        authenticatorData: authenticatorData.toString("base64url"),
        signature: signData(authenticatorData, clientData).toString("base64url"),
      };
      return { method: "passkey", challenge, credential: { id, response } };
    },
  };
}

export async function addPasskey(
  user,
  authenticator = createSoftwareAuthenticator(),
  overrides = {},
) {
  const { body: options } = await user.post("/passkeys/options");
  return user.post("/passkeys", authenticator.createRegistration(options, overrides));
}

export async function requestPasskeyOptions(server) {
  const { body } = await server.stranger.post("/auth/start", { method: "passkey" });
  return body.passkeyOptions;
}

export async function signInWithPasskey(server, authenticator, overrides = {}) {
  const options = await requestPasskeyOptions(server);
  return server.stranger.post("/auth/verify", authenticator.createAssertion(options, overrides));
}
