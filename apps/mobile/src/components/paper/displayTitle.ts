/** "U.S.", "Ph.D.", "et al." and an ellipsis own their last period. */
const OWNED_PERIOD = /(?:\b(?:[a-z]{1,2}\.){2,}|\b(?:et al|etc|vs|spp?|inc|ltd|jr|sr)\.|\.\.)$/i;

/** PubMed ends every title with a period, which a heading doesn't take. */
export function displayTitle(title: string): string {
  return OWNED_PERIOD.test(title) ? title : title.replace(/\.$/, "");
}
