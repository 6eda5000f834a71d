import type { CallPriority } from "../outside/callSlots";

export interface OrcidResearcher {
  /** Differs from the requested iD when ORCID has merged that record into another. */
  orcid: string;
  /** Null when the name is private. */
  name: string | null;
}

export interface OrcidPerson extends OrcidResearcher {
  givenNames: string | null;
  familyName: string | null;
  /** The published name and the "also known as" names. */
  aliases: string[];
}

export interface OrcidContributor {
  name: string | null;
  orcid: string | null;
}

export interface OrcidSearchResult extends OrcidResearcher {
  institutions: string[];
}

/** One group of works, described by its preferred summary. */
export interface OrcidWork {
  putCode: string;
  type: string;
  title: string;
  journal: string | null;
  year: number | null;
  /** In lower case. */
  doi: string | null;
  pmid: string | null;
}

/** Every method throws `OrcidError` on failure. */
export interface OrcidClient {
  fetchPerson(orcid: string, priority: CallPriority): Promise<OrcidPerson>;
  fetchWorks(orcid: string, priority: CallPriority): Promise<OrcidWork[]>;
  /** Keyed by put-code. Omits works that are unknown or list no contributors. */
  fetchFirstContributors(
    orcid: string,
    putCodes: string[],
    priority: CallPriority,
  ): Promise<Map<string, OrcidContributor>>;
  /** `text` is a name as the user typed it, or a normalized iD. */
  searchResearchers(text: string, priority: CallPriority): Promise<OrcidSearchResult[]>;
}
