import type { Follow, Researcher } from "@lamella/contract";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { showToast } from "@/components/shared";
import { useApi } from "@/hooks/useApi";

import { FOLLOWS_KEY, invalidateNetworkPapers } from "./networkCache";
import { useFollows, watchPendingSyncs } from "./useFollows";

interface FollowChange {
  follow: Follow;
  isFollowing: boolean;
}

function useFollowMutation(): (change: FollowChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  function updateCache({ follow, isFollowing }: FollowChange): void {
    queryClient.setQueryData<Follow[]>(FOLLOWS_KEY, (follows = []) => {
      const others = follows.filter(({ orcid }) => orcid !== follow.orcid);
      return isFollowing ? [...others, follow] : others;
    });
  }

  return useMutation({
    mutationKey: FOLLOWS_KEY,
    // Serializes requests, so that Undo can't overtake the unfollow.
    scope: { id: "follows" },
    async mutationFn({ follow: { orcid, name }, isFollowing }: FollowChange): Promise<void> {
      if (isFollowing) await api.followResearcher({ params: { orcid }, body: { name } });
      else await api.unfollowResearcher({ params: { orcid } });
    },
    onMutate: updateCache,
    onSuccess(): void {
      invalidateNetworkPapers(queryClient);
      watchPendingSyncs(queryClient, api);
    },
    onError(error, { follow, isFollowing }): void {
      updateCache({ follow, isFollowing: !isFollowing });
      showToast({ message: describeError(error) });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: FOLLOWS_KEY }),
  }).mutate;
}

interface FollowToggle {
  isFollowing: boolean;
  label: string;
  accessibilityLabel: string;
  toggleFollow: () => void;
}

/** Follows or unfollows `researcher` optimistically. Unfollowing offers Undo. */
export function useFollowToggle(researcher: Researcher): FollowToggle {
  const { t } = useTranslation(["network", "common"]);
  const changeFollow = useFollowMutation();
  const { orcid, institutions } = researcher;
  const name = researcher.name ?? orcid;
  const follow = useFollows().data?.find((candidate) => candidate.orcid === orcid);

  function toggleFollow(): void {
    if (!follow) {
      changeFollow({
        follow: { orcid, name, institutions, syncStatus: "pending" },
        isFollowing: true,
      });
      return;
    }
    changeFollow({ follow, isFollowing: false });
    showToast({
      message: t("toggle.unfollowed", { name }),
      action: {
        label: t("common:undo"),
        onPress: () => changeFollow({ follow, isFollowing: true }),
      },
    });
  }

  return {
    isFollowing: follow !== undefined,
    label: t(follow ? "toggle.following" : "toggle.follow"),
    accessibilityLabel: t(follow ? "toggle.unfollowName" : "toggle.followName", { name }),
    toggleFollow,
  };
}
