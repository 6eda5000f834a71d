/** The wording that shows what a sentence of an abstract is doing. */

/** Matches any of the alternatives at the start of a word, in any case. */
function wordCue(...alternatives: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${alternatives.join("|")})`, "i");
}

export const RESTATES_AIM = /^The (?:\w+ )?(?:aim|purpose|objective|goal) of (?:this|the|our) /;

export const NAMES_NO_OUTCOME =
  /^(?:There (?:was|were) no|No) (?:\w+ ){0,2}differences? (?!.*\b(?:in|for|regard\w*|concerning|respect|on)\b)/;

export const ONE_ARM_ONLY = /^In the [\w -]{2,40} group,? (?!.*(?:group|than|vs|versus|ompared))/;

export const BARE_AIM = /^To /;

export const STATES_AIM = new RegExp(
  [
    "^To [a-z]+ ",
    String.raw`\b(?:aims?|purposes?|objectives?|goals?) (?:of (?:this|the|our)|was|were|is)\b`,
    String.raw`\b(?:aim(?:ed|s)?|sought) (?:to|at)\b`,
    String.raw`\b(?:[Tt]his|[Tt]he (?:present|current)) (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|meta-analysis|[Nn]ote|chapter|work)\b`,
    String.raw`\b(?:[Ww]e|authors) (?:\w+ly |here\w* )?(?:report|present|describ|review|compar|evaluat|investigat|examin|assess|stud|analy|conduct|propos|discuss|summari|develop)`,
  ].join("|"),
);

export const PRESENTS_CASE =
  /[- ](?:years?|months?)[- ]old (?!\()|\b(?:report|present|describe)s? (?:on |here )?(?:an?|the|two|three) (?:\w+ ){0,2}(?:cases?|patients?)\b/;

export const CASE_COURSE = wordCue(
  "underwent|treated|managed|performed|recover|resol[uv]|heal(?:ed|ing)|union|follow-up",
  "returned|pain-free|asymptomatic|improve|recurrence|uneventful|died",
);

export const DESCRIBES_METHOD = wordCue(
  String.raw`(?:was|were) (?:\w+ly |then |also )?(?:assess|evaluat|measur|record|collect|analy[sz]|compar|calculat|search|review|us|conduct|perform|extract|examin|defin|divid|determin|test|randomi[sz]|assign|allocat|categori[sz]|stratifi|queri|appli|investigat|studi|carri|employ|utili[sz])ed`,
  "(?:outcome|endpoint)s? (?:measures? )?(?:included|was the|were the|was [a-z]+[,.])|we (?:searched|used|performed)|hypothesi[sz]|was set at|defined as|eligible studies|clusion criteria",
);

/** Who was studied, and how many. */
export const DESCRIBES_SAMPLE = wordCue(
  String.raw`(?:were|was|we|study|review|analysis|cohort) (?:\w+ly )?(?:includ|enroll|recruit|randomi[sz]|assign|allocat|analy[sz]|review|studi|select)ed`,
  "(?:met|meeting|fulfilled) (?:the |our |all )?(?:inclusion|eligibility|study|selection|criteria)|were eligible",
  String.raw`(?:studies|trials|articles|RCTs),? (?:involving|comprising|including|encompassing|with a total|(?:with|of) \d|were identified)`,
);

export const COUNTS_SUBJECTS =
  / (?:patients|participants|subjects|cases|children|athletes|adults|women|men|knees|hips|shoulders|specimens|cadavers|rats|mice|rabbits|studies|trials|RCTs|articles)\b(?<=(?:\d|teen|(?:en|r|f|x|gh|ne)ty(?:-[a-z]+)?|\b(?:[Ff]ive|[Ss]ix|[Ss]even|[Ee]ight|[Nn]ine|[Tt]en|[Ee]leven|[Tt]welve|hundred)) (?:[a-z-]+ ){0,3}\w+)/;

export const NAMES_ARMS = /random(?:i[sz]ed|ly \w+) (?:in)?to/;

export const DESCRIBES_SELECTION = wordCue(
  "hypothesi|search|PubMed|exclu[ds]|screened|PRISMA|eligible studies|complete data|sought to include|secondary (?:aim|objective)",
  "criteria (?:were|was|includ|for|consist)(?!.{0,4}(?:included|enrolled))",
);

/** Bookkeeping that a results section opens with. */
export const DESCRIBES_BASELINE = wordCue(
  String.raw`(?:mean|median|average) (?:\S+ ){0,2}(?:age\b|follow-?up (?:\w+ )?(?:was|were))|demographic|homogen|^the (?:mean|median|average) preoperative(?!.*(?:post|after|final|follow| to ))|age, (?:sex|gender)|characteristics`,
  String.raw`(?:similar|comparable|balanced|differences?|groups) at baseline|lost to follow|follow-up (?:rate|duration)|response rate|were excluded|screen(?:ed|ing)|search`,
  String.raw`were (?:fe)?male|were (?:wo)?men|risk of bias|methodologic|publication bias|heterogeneity|available for|completed the`,
);

export const HAS_STATISTIC =
  /\d ?%|\b[Pp] ?(?:-?values? )?[<=>≤≥]|\b(?:CI|a?[OHR]R|[SW]?MD)\b|±|\d\.\d|\d ?°/;

/** A quantity other than a P value or the 95 of a confidence interval. */
export const HAS_MAGNITUDE =
  /\d ?%(?! ?(?:CI|[Cc]onfidence))|\.\d(?<![Pp](?:[- ]values?)?\s?[<=>≤≥]\s?\d?\.\d)|\d ?(?:°|(?:degrees|mm|cm|m[lL]|N|points|min|minutes|times|of \d+|vs)\b|-fold)/;

export const HAS_CONTRAST = / (?:vs|versus|than|ratio|from \d)|ompared|[OHR]R\b|MD\b/;

export const HAS_P_VALUE = /\b[Pp]\s?[<=>≤≥]/;

export const OPENS_CONCLUSION =
  /^(?:Overall|In (?:conclusion|summary)|We conclude|This (?:\w+ )?(?:study|review|meta-analysis) (?:demonstrat|show|found|confirm))/;

export const OPENS_CAVEAT = /^(?:However|Nevertheless|Nonetheless)/;

export const REPORTS_FINDING = wordCue(
  "significan|higher|lower|greater|better|worse|poorer|fewer|less|more|longer|shorter|superior|inferior",
  "improv|reduc|increas|decreas|associated|correlat|predict|similar|comparable|equivalent|differ(?:ed|ence)",
  String.raw`not?\b|none|tolerated|effective|safe|occurred|achiev|surviv|rates?\b|risk factor|reliabl|accura|excellent|good|success|recover|resolv|healed|odds|favou?r`,
);

export const NAMES_MAIN_OUTCOME = /rimary (?:outcome|end ?point)/;

export const SIDE_FINDING = wordCue(
  String.raw`also\b|other\b|secondary (?:outcome|end)|subgroup|sub-?analys|sensitivity analys|post hoc|ranked|effect of time|time effect|interaction|meta-regression|remaining|intra-?group|within-group|one (?:study|trial)|baseline scores`,
);

export const CONCLUDES = wordCue(
  "in (?:conclusion|summary)|conclude|taken together",
  String.raw`(?:findings|results|data|study|evidence|analysis|review) (?:\w+ly )?(?:suggest|indicate|support|shows?\b|demonstrates?\b|confirms?\b|provides?\b)`,
);

export const GENERALIZES =
  /\b(?:is|are|may|might|can|could|should|must|does|appears?|seems?|provides?|offers?|recommend\w*)\b/;

export const CALLS_FOR_RESEARCH = wordCue(
  String.raw`(?:further|future|additional) (?:\S+ ){0,3}(?:research|stud|trial|investigat|work|validat|RCT)`,
  String.raw`(?:research|studies|trials|RCTs|investigations?|validation|data|follow-up)\b[^.]{0,90}(?:needed|required|warranted|necessary|should)`,
  "limitations?|with caution|cautiously|to our knowledge|we are aware|small sample",
);

export const SAYS_LITTLE = wordCue(
  "insights?\\b|understanding|the (?:importance|need|first)|knowledge|challenges|aiding|recent years|popularity|attention has|previous (?:case )?reports|been able to|findings (?:highlight|underscore|emphasi|support)|explanation|on the rise|is (?:defined as|characteri[sz]ed by)|(?:may|can|could|will) (?:help|inform|guide|aid|serve)",
  "(?:is|are|remains?) (?:an? )?(?:\\w+ly |very )?(?:rare|uncommon|common|challeng|controvers)",
);

/** Names that mean nothing without the methods: "Group A", "the second cohort". */
export const UNNAMED_GROUP =
  /(?:roups?|ohorts?|odels?|Case| case|Patient|lusters?|Experiment)[ -](?:[A-Z]{1,2}\d?|III|\d)\b(?![.,]\d|%)| group(?<=(?:\b[A-Z]|first|second|third| [+-]) group)|\bG[1-4]\b|he (?:former|latter|above)\b|aforementioned/;

export const VAGUE_GROUP =
  / group(?<=\b(?:experimental|observation|study|intervention|test|treatment|research|either|[Bb]oth|two|three|2|3) group)/;

/** An opening that leans on the sentence before. */
export const LEANS_BACK =
  /^(?:[a-z]+ |(?:This|These|Those|That|Such)\b(?! (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|(?:meta-)?analysis|series|case|[Nn]ote|work)\b| (?:findings|results|data|who|with)\b)|They|Their|Its|It\b(?! (?:is|was|seems|appears|may be|can be|should be) \w+ (?:that|to|for)\b)|(?:Of|Among|In|For|With|Despite|Given|Based on|All|Both|All of|Both of) (?:these|this(?! (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|(?:meta-)?analysis|series|cohort))|them|those,)|Similar (?:results|findings|trends)|The (?:same|other|remaining|rest|corresponding)|Another|Others?\b|Then|But|And|Yet|Or\b)/;

export const POINTS_BACK =
  /\b(?:these(?! (?:findings|results|data|patients))|that group|this (?:difference|effect|association|finding|group|subgroup|relationship))\b|^(?:Although|While|When|Because|Since|As|If) (?:they|it|this|[a-z]+ed with)\b/;
