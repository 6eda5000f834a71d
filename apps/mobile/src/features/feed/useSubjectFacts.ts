import { isRefusal } from "@/api/errors";
import { useSubspecialties } from "@/features/account/useSubspecialties";
import { useJournals } from "@/features/journals/useJournals";
import { useTopics } from "@/features/topics/useTopics";

import type { Feed } from "./useFeed";

interface SubjectFacts {
  /** Empty until it is known. */
  name: string;
  /** The topic was deleted, or the link names something that never existed. */
  isMissing: boolean;
  isSearching: boolean;
}

export function useSubjectFacts({ subject, items, total, error }: Feed): SubjectFacts {
  const topics = useTopics().data;
  const topic = topics?.find(({ id }) => id === subject?.topic);
  const subspecialty = useSubspecialties().data?.find(({ id }) => id === subject?.subspecialty);
  const journals = [items[0]?.paper.journal, ...(useJournals().data ?? [])];
  const journal = journals.find((known) => known && known.id === subject?.journal);
  const isRefused = isRefusal(error, "invalid_input");
  return {
    name: [topic?.name, subspecialty?.name, journal?.abbreviation].filter(Boolean).join(" · "),
    isMissing: Boolean(
      subject && (isRefused || (subject.topic && topics && !topic && total === 0)),
    ),
    isSearching: topic?.searching ?? false,
  };
}
