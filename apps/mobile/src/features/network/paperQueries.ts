import type { AuthorPaperPage, NewWorkPage } from "@lamella/contract";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/hooks/useApi";

import { NEW_WORK_KEY } from "./networkCache";

export type PaperPages<Page = AuthorPaperPage> = UseInfiniteQueryResult<InfiniteData<Page>>;

export function getResearcherPapersKey(orcid: string): QueryKey {
  return [...queryKeys.researcher, "papers", orcid];
}

function usePaperPages<Page extends AuthorPaperPage>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<Page>,
): PaperPages<Page> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    refetchOnMount: "always",
  });
}

export function useNewWork(): PaperPages<NewWorkPage> {
  const api = useApi();
  return usePaperPages(NEW_WORK_KEY, (offset) => api.listNewWork({ query: { offset } }));
}

export function usePapersByOrcid(orcid: string): PaperPages {
  const api = useApi();
  return usePaperPages(getResearcherPapersKey(orcid), (offset) =>
    api.listResearcherPapers({ params: { orcid }, query: { offset } }),
  );
}

export function usePapersByName(name: string): PaperPages {
  const api = useApi();
  return usePaperPages([...queryKeys.researcher, "papersByName", name], (offset) =>
    api.listAuthorPapers({ query: { name, offset } }),
  );
}
