/** Common given names that are not also English words or medical terms. */
export const GIVEN_NAMES: string[] =
  `adam ahmed aisha alan alex ali alice amanda amy ana andrew angela
  ann anna anne anthony barbara ben betty bob brian carlos carol charles chris christopher daniel
  david deborah donald donna dorothy edward elizabeth emily emma eric fatima gary george hannah
  harold helen henry jacob james jane jason jennifer jessica jim joan joe john jose joseph joshua
  juan julia karen kenneth kevin laura linda lisa luis margaret maria mary matthew melissa michael
  michelle mike mohammed muhammad nancy olivia patricia paul peter priya rachel rebecca richard
  robert ronald ruth ryan samuel sandra sarah sharon sofia stephen steve steven susan thomas timothy
  tom walter wei william`.split(/\s+/);
