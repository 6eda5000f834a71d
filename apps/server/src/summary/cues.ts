/** The wording that shows what a sentence of an abstract is doing. */

import { anyCue, rareCue, wordCue } from "./cue";

export const RESTATES_AIM = /^The (?:\w+ )?(?:aim|purpose|objective|goal) of (?:this|the|our) /;

export const NAMES_NO_OUTCOME =
  /^(?:There (?:was|were) no|No) (?:\w+ ){0,2}differences? (?!.*\b(?:in|for|regard\w*|concerning|respect|on)\b)/;

export const ONE_ARM_ONLY = /^In the [\w -]{2,40} group,? (?!.*(?:group|than|vs|versus|ompared))/;

export const OPENS_WITH_AVERAGE = /^(?:The m|M)e(?:di)?an /;

export const BARE_AIM = /^To /;

export const STATES_AIM = anyCue(
  /^To (?!our|the|date|be )[a-z]+ /,
  /(?:[Tt]his|[Tt]he (?:present|current)) (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|meta-analysis|[Nn]ote|chapter|work)\b/,
  rareCue(
    ["aim", "purpose", "jective", "goal", "ught"],
    /\b(?:(?:aims?|purposes?|objectives?|goals?) (?:of (?:this|the|our)|was|were|is)|(?:aim(?:ed|s)?|sought) (?:to|at))\b/,
  ),
  rareCue(
    ["We ", "we ", "uthors "],
    /\b(?:[Ww]e|authors) (?:\w+ly |here\w* )?(?:report|present|describ|review|compar|evaluat|investigat|examin|assess|stud|analy|conduct|propos|discuss|summari|develop)/,
  ),
);

export const PRESENTS_CASE = anyCue(
  /[- ]old (?<=[- ](?:years?|months?).old )(?!\()/,
  /(?:report|present|describe)s? (?:on |here )?(?:an?|the|two|three|[23]) (?:\w+ ){0,2}(?:cases?|patients?)\b/,
);

export const CASE_TREATMENT = / (?:underwent|treat(?:ed|ment)|managed|performed)/;

export const CASE_ENDING = wordCue(
  "recover|resol[uv]|heal(?:ed|ing)|union|relie[fv]",
  "returned|pain-free|asymptomatic|improve|recurrence|uneventful|died",
);

export const DESCRIBES_METHOD = wordCue(
  String.raw`(?:was|were) (?:\w+ly |then |also )?(?:assess|evaluat|measur|record|collect|analy[sz]|compar|calculat|search|review|us|conduct|perform|extract|examin|defin|divid|determin|test|randomi[sz]|assign|allocat|categori[sz]|stratifi|queri|appli|investigat|studi|carri|employ|utili[sz])ed(?! in [\d.]+%)`,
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
  "to (?:two|three|four|[2-4]) (?:\\w+ )?groups\\.$|hypothesi|knowledge|previous stud|secondary (?:measure|outcome)|eligible,|search|PubMed|exclu[ds]|screened|PRISMA|eligible studies|complete data|sought to include|secondary (?:aim|objective)",
  "criteria (?:were|was|includ|for|consist)(?!.{0,4}(?:included|enrolled))",
);

/** Bookkeeping that a results section opens with. */
export const DESCRIBES_BASELINE = wordCue(
  String.raw`(?:mean|median|average) (?:\S+ ){0,2}(?:age\b|follow-?up (?:\w+ )?(?:was|were))|demographic|had a history of|had [^,]{3,40} before \w+\.$|^one (?:study|trial)|(?:were|was) (?:managed|treated) (?:non-?operatively|surgically|conservatively)|time (?:between|from injury|to surgery)|homogen|^the (?:mean |median |average )?preoperative(?!.*(?:post|after|final|follow| to ))|age(?:,| and) (?:sex|gender)|characteristics`,
  String.raw`(?:similar|comparable|balanced|differences?|groups) at baseline|lost to follow|follow-up (?:rate|duration)|response rate|were excluded|screen(?:ed|ing)|search`,
  String.raw`were (?:fe)?male|were (?:wo)?men|risk of bias|methodologic|publication bias|heterogeneity|available for|completed the`,
);

export const HAS_STATISTIC =
  /\d ?%|\b[Pp] ?(?:-?values? )?[<=>≤≥]|\b(?:CI|a?[OHR]R|[SW]?MD)\b|±|\d\.\d|\d ?°/;

/** "6 days after repair and 13 days after bracing". */
const PAIRS_FIGURES = /\d[%°]? [^,;()]{0,30}?\b(?:with|after|in|for|of) [^,;()]{2,70} and \d/;

/** A quantity other than a P value or the 95 of a confidence interval. */
export const HAS_MAGNITUDE = anyCue(
  /\d ?%(?! ?(?:CI|[Cc]onfidence))|\.\d(?<![Pp](?:[- ]values?)?\s?[<=>≤≥]\s?\d?\.\d)|\d ?(?:°|(?:degrees|mm|cm|m[lL]|N|points|min|minutes|times|of \d+|vs|versus)\b|-fold|\/\d)/,
  PAIRS_FIGURES,
);

export const HAS_CONTRAST = anyCue(
  / (?:vs|versus|than|ratio|from \d)|ompared|[OHR]R\b|MD\b/,
  PAIRS_FIGURES,
);

export const HAS_P_VALUE = /\b[Pp]\s?[<=>≤≥]/;

export const OPENS_CONCLUSION =
  /^(?:Overall|In (?:conclusion|summary)|We conclude|This (?:\w+ )?(?:study|review|meta-analysis) (?:demonstrat|show|found|confirm))/;

export const OPENS_CAVEAT = /^(?:However|Nevertheless|Nonetheless)/;

export const REPORTS_FINDING = wordCue(
  "significan|higher|lower|greater|better|worse|poorer|fewer|less|more|longer|shorter|superior|inferior",
  "improv|reduc|increas|decreas|associated|correlat|predict|similar|comparable|equivalent|differ(?:ed|ence)",
  String.raw`not?\b|none|tolerated|effective|safe|occurred|achiev|surviv|rates?\b|risk factor|reliabl|accura|excellent|good|success|recover|resolv|healed|odds|favou?r|sensitivity|incidence|prevalence|return`,
);

export const HAS_TEST_STATISTIC =
  /[ηχβτ]|[(;, ](?:[FtZz]|[Cc]hi\S*|b?eta\S*)\s?(?:=|[([]?\d[\d,. ]*[)\]]?\s?=)/;

/** One move of an operation, which means nothing without the others. */
export const SURGICAL_STEP =
  / (?:is|are) (?:then |first )?(?:pull|pass|loop|drill|insert|plac|sutur|ti|fix|secur|harvest|prepar|position|advanc|tension|retriev|introduc)ed /;

export const SIDE_FINDING = wordCue(
  String.raw`also\b|other\b|secondary (?:outcome|end)|subgroup|in the groups that|univaria|sub-?analys|sensitivity analys|post hoc|ranked|meta-regression|remaining|intra-?group|within-group|one (?:study|trial)|baseline scores`,
);

/** Says that a model's term mattered, and not in which direction. */
export const NAMES_MODEL_TERM = / (?:effect of time|time effect|main effect|interaction)/;

/** In a review, the outlier rather than the finding. */
export const CITES_ONE_STUDY = /^(?:Only )?(?:[Oo]ne|1|A single) (?:\w+ )?(?:study|trial|RCT)\b/;

export const CONCLUDES = wordCue(
  "in (?:conclusion|summary)|conclude|taken together",
  String.raw`(?:findings|results|data|study|evidence|analysis|review) (?:\w+ly )?(?:suggest|indicate|support|shows?\b|demonstrates?\b|confirms?\b|provides?\b)`,
);

export const GENERALIZES =
  /\b(?:is|are|may|might|can|could|should|must|does|appears?|seems?|provides?|offers?|recommend\w*)\b/;

export const CALLS_FOR_RESEARCH = wordCue(
  String.raw`(?:further|future|additional) (?:\S+ ){0,3}(?:research|stud|trial|investigat|work|validat|RCT)`,
  String.raw`(?:research|studies|trials?|RCTs|investigations?|validation|data|follow-up)\b[^.]{0,90}(?:needed|required|warranted|necessary|should)`,
  "in the future|we plan|limitations?|cautio|to our knowledge|we are aware|small sample",
);

export const SAYS_LITTLE = wordCue(
  "insights?\\b|understanding|the (?:importance|need|first)|knowledge|challenges|aiding|all included studies|(?:less|not) well (?:characteri|underst|describ|establ)|advantages and disadvantages|has not been|paucity|unique presentation|new information|to be novel|theori[sz]e|speculate|increased attention|will (?:provide|contribute)|recent years|popularity|attention has|previous (?:case )?reports|been able to|is the (?:largest|longest|only)|research questions|warrants? (?:further|explor|investig)|findings (?:encourage|highlight|underscore|emphasi|support)|explanation|on the rise|is (?:defined as|characteri[sz]ed by)|(?:may|can|could|will) (?:be used to )?(?:help|inform|guide|aid|serve)",
  "(?:is|are|remains?) (?:an? )?(?:\\w+ly |very )?(?:rare|uncommon|common|challeng|controvers)",
);

/** Names that mean nothing without the methods: "Group A", "the second cohort". */
export const UNNAMED_GROUP = anyCue(
  rareCue(
    ["roup", "ohort"],
    /(?:roups?|ohorts?)[ -](?:[A-Z]{1,2}\d?|III|\d)\b(?![.,]\d|%)| group(?<=(?:\b[A-Z]\d{0,2}|first|second|third| [+-]) group)/,
  ),
  /[ -](?:[A-Z]|II|\d)\b(?<=(?:odels?|[Cc]ase|Patient|lusters?|Experiment).\w+)(?![.,]\d|%)/,
  rareCue(
    ["G", "former", "latter", "bove", "forement"],
    /\bG[1-4]\b|he (?:former|latter|above)\b|aforementioned/,
  ),
);

export const VAGUE_GROUP =
  / group\b(?<=(?:\b(?:experimental|observation|study|intervention|test|treatment|research|combin\w+)|["”'’]| [A-Z][a-z]+) group)/;

export const UNNAMED_ARMS =
  / groups(?<=(?:etween|[Bb]oth|among|across|he (?:two|three|[23]))(?: the)? groups)/;

/** An opening that leans on the sentence before. */
export const LEANS_BACK =
  /^(?:[a-z]+ |(?:This|These|Those|That|Such)\b(?! (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|(?:meta-)?analysis|series|case|[Nn]ote|work)\b| (?:findings|results|data|who|with)\b)|They|Their|Its|It\b(?! (?:is|was|seems|appears|may be|can be|should be) \w+ (?:that|to|for)\b)|(?:Of|Among|In|For|With|Despite|Given|Based on|All|Both|All of|Both of) (?:these(?! simulations)|those deemed|this(?! (?:[\w-]+,? ){0,3}(?:study|review|article|paper|report|trial|(?:meta-)?analysis|series|cohort))|them|those,)|Similar (?:results|findings|trends)|The (?:same|other|remaining|rest|corresponding)|Another|All (?:three|four)|From the \d|Others?\b|Then|Next|Rather|But|And|Yet|Or\b)/;

export const POINTS_BACK = anyCue(
  / th(?:ese(?! (?:findings|results|data|patients|simulations))|at group|is (?:difference|effect|association|finding|group|subgroup|in the groups that|relationship|(?:\w+ )?step))\b/,
  /^(?:Although|While|When|Because|Since|As|If) (?:they|it|this|[a-z]+ed with)\b/,
);
