export interface StandInWork {
  title: string;
  /** Defaults to "journal-article". */
  type?: string;
  journal?: string | null;
  year?: number | null;
  doi?: string | null;
  pmid?: string | number | null;
  contributors?: { name: string; orcid?: string | null }[];
}

export interface StandInResearcher {
  orcid: string;
  /** Omit both names for a record whose name is private. */
  foreName?: string | null;
  lastName?: string | null;
  institutions?: string[];
  email?: string;
  /** A work's put-code is its index plus one. */
  works?: StandInWork[];
  state?: "locked" | "deactivated" | "unclaimed";
  /** The iD that this record redirects to. */
  mergedInto?: string;
}
