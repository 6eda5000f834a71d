/** What an open question asks about its subject, and the wording of a sentence that answers it. */
export interface Aspect {
  name: "risk-factors" | "frequency" | "timing" | "diagnosis" | "treatment" | "definition";
  questionPattern: RegExp;
  sentencePattern: RegExp;
  /** A paper with such a title is preferred. */
  titlePattern: RegExp;
}

const ASPECTS: Aspect[] = [
  {
    name: "risk-factors",
    questionPattern:
      /\b(?:risk factors|predictors|(?:what|which) (?:factors|predicts|causes|increases|makes))\b/i,
    sentencePattern:
      /risk factor|predict|associated with|correlat|(?:increased|higher|greater) (?:the )?(?:risk|odds)/i,
    titlePattern: /factor|predict|associat/i,
  },
  {
    name: "frequency",
    questionPattern:
      /\bhow (?:common|often|frequent|likely)|\bwhat (?:percentage|proportion)|\bwhat(?:['’]s| is| are) the (?!effect|impact|best).*\b(?:rates?|incidence|prevalence)\b/i,
    sentencePattern: /\d ?%(?! ?(?:CI|confidence))/i,
    titlePattern: /\b(?:rates?|incidence|prevalence|epidemiology)\b/i,
  },
  {
    name: "timing",
    questionPattern: /\bhow (?:long|soon|quickly)\b|\bwhen (?:can|do|will|is it)\b/i,
    sentencePattern:
      /^(?=.*(?:\d[- ](?:day|week|month|year)|(?:day|week|month) \d))(?=.*\b(?:time|mean of|median of|average|surviv\w+|return\w*|resum\w+|regain\w*|recover\w*)\b)/i,
    titlePattern: /\b(?:tim(?:e|ing)|surviv\w+)\b/i,
  },
  {
    name: "diagnosis",
    questionPattern: /\bhow\b.*\bdiagnosed?\b|\b(?:best|which) (?:diagnostic )?tests?\b/i,
    sentencePattern: /diagnos|sensitivity|specificity/i,
    titlePattern: /diagnos/i,
  },
  {
    name: "treatment",
    questionPattern:
      /\bhow (?:is|are|do|should|to|best)\b.*\b(?:treat(?:ed)?|managed?)\b|\b(?:best|optimal|what is the) (?:treatment|management|way to treat)|\btreatment options/i,
    sentencePattern:
      /treat|manag|therap|surg|operat|repair|reconstruct|fixation|conservative|exercise|injection|plasty|ectomy/i,
    titlePattern: /treat|manag|therap|versus/i,
  },
  {
    name: "definition",
    questionPattern:
      /^\W*(?:what(?:['’]s| is| are)|define) (?!(?:the|better|best|new|known)\b)(?:(?!\b(?:for|in|after|or|vs)\b)[\p{L}'’ -])+\W*$/iu,
    sentencePattern:
      /^[^,]{3,70}? (?:(?:is|are) (?:an?|defined|caused|characteri[sz]ed)|refers to|describes|comprises|encompasses|results from) /,
    titlePattern: /review|overview|current concepts/i,
  },
];

export function findAspect(questionText: string): Aspect | undefined {
  return ASPECTS.find(({ questionPattern }) => questionPattern.test(questionText));
}
