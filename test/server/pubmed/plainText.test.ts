import fc from "fast-check";
import { expect, test } from "vitest";

import { parseArticle } from "./xmlFixtures";

const math = (xml) => `<math>${xml}</math>`.replace(/<(\/?)/g, "<$1mml:");

test.each([
  ["<i>S. aureus</i> in <b>5 <u>of</u></b> 9", "S. aureus in 5 of 9"],
  ["P&lt;0.001 and age&gt;65 &amp; &#x3b1;<![CDATA[ <i> ]]>", "P<0.001 and age>65 & α <i>"],
  ["10<sup>-3</sup> mm<sup>2 </sup>of CO<sub>2</sub>", "10⁻³ mm² of CO₂"],
  ["10<sup>1.5</sup> and 10<sup>-0.5</sup>", "10^1.5 and 10^(-0.5)"],
  ["the 5<sup>th</sup> Nail<sup>®</sup>, C<sub>max</sub>", "the 5th Nail®, Cmax"],
  ["t<sub>1/2</sub>", "t_(1/2)"],
  [math("\n <msup> <mi>R</mi> <mn>2</mn> </msup>\n <mo>=</mo> <mn>0.8</mn>"), "R²=0.8"],
  [math("<mfrac><mn>1</mn><mrow><mi>n</mi><mo>+</mo><mn>2</mn></mrow></mfrac>"), "1/(n+2)"],
  [math("<mn>3</mn><mfrac><mn>1</mn><mn>2</mn></mfrac>"), "3 1/2"],
  [math("<msqrt><mn>2</mn></msqrt><mfenced><mi>a</mi><mi>b</mi></mfenced>"), "√2(a,b)"],
  [math("<mover><mi>x</mi><mo>¯</mo></mover>"), "x\u0304"],
  [math("<semantics><mi>κ</mi><annotation>\\kappa</annotation></semantics>"), "κ"],
])("%s reads as %s", async (title, text) => {
  expect((await parseArticle({ title })).title).toBe(text);
});

test("no nesting of emphasis loses, joins or reorders a word", async () => {
  const escape = (word) => word.replace(/[<>&μ𝛼]/gu, (sign) => `&#${sign.codePointAt(0)};`);
  const word = fc.string({ unit: fc.constantFrom(..."ai1/<>&;μé𝛼"), minLength: 1 });
  const { phrase } = fc.letrec((tie) => ({
    phrase: fc.oneof(
      { maxDepth: 4 },
      word.map((text) => ({ text, xml: escape(text) })),
      fc
        .tuple(
          fc.constantFrom("i", "b", "u"),
          fc.array(tie("phrase"), { minLength: 1, maxLength: 4 }),
        )
        .map(([tag, parts]) => ({
          text: parts.map((part) => part.text).join(" "),
          xml: `<${tag}>${parts.map((part) => part.xml).join("\n  ")}</${tag}>`,
        })),
    ),
  }));
  await fc.assert(
    fc.asyncProperty(phrase, async ({ text, xml }) => {
      const article = `<Abstract><AbstractText>${xml}</AbstractText></Abstract>`;
      expect(await parseArticle({ title: xml, article })).toMatchObject({
        title: text,
        sections: [{ text }],
      });
    }),
    { seed: 11 },
  );
});

test("an exponent never runs into its base", async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^-?\d{1,2}([.,/]\d)?$/), async (exponent) => {
      const { title } = await parseArticle({ title: `10<sup>${exponent}</sup>` });
      expect(title).toMatch(/^10[^\d.-]/);
      expect(title.normalize("NFKC").replace("−", "-")).toContain(exponent);
    }),
    { seed: 12 },
  );
});
