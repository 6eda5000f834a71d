const NESTING_DEPTH = 9_000;

const TEXTS = {
  "empty text": "",
  "NUL": "knee\0pain",
  "emoji": "🦴 knee 👩🏽‍⚕️",
  "only emoji": "🦴",
  "punctuation": `'"\\%_:*&|!(<`,
  "long text": "k".repeat(5_000),
  "the last date": "9999-12-31",
  "an impossible date": "2031-02-30",
};
const NUMBERS = {
  "a negative number": "-1",
  "a fraction": "1.5",
  "2^31": "2147483648",
  "the largest safe integer": "9007199254740991",
  "the smallest safe integer": "-9007199254740991",
  "an infinite number": "1e999",
};

function encodeTexts(encode) {
  return Object.fromEntries(Object.entries(TEXTS).map(([label, text]) => [label, encode(text)]));
}

/** A test that sends every value to every field makes thousands of requests or edits. */
export const TEST_OPTIONS = { timeout: 300_000 };

/** Marks where an encoded value goes in a serialized request. */
export const PLACEHOLDER = "__VALUE__";

/** JSON text, since `JSON.stringify` can produce neither the deep nesting nor 1e999. */
export const JSON_VALUES = {
  ...encodeTexts(JSON.stringify),
  ...NUMBERS,
  "a lone surrogate": '"knee\\ud83e"',
  "null": "null",
  "a boolean": "true",
  "an object without toString": '{"toString":null}',
  "a long array": JSON.stringify(Array(1_001).fill("1")),
  "nested arrays": "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  "nested objects": `${'{"a":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`,
};

export const URL_VALUES = {
  ...encodeTexts(encodeURIComponent),
  ...NUMBERS,
  "a lone surrogate": "knee%ED%A0%BE",
  "a broken escape": "%E0%A4%A",
};
