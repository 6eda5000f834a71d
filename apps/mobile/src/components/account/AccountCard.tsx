import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { Text } from "@/components/primitives";
import { Card, InlineError, Skeleton, SkeletonLine } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useSubspecialties } from "@/features/account/useSubspecialties";

export function AccountCard(): ReactElement {
  const { t } = useTranslation("you");
  const { data: user, error, refetch } = useMe();
  const subspecialties = useSubspecialties().data ?? [];

  if (!user && error)
    return <InlineError message={describeError(error)} onRetry={() => refetch()} />;
  if (!user) {
    return (
      <Card>
        <Skeleton>
          <SkeletonLine thick width="70%" />
          <SkeletonLine width="50%" />
        </Skeleton>
      </Card>
    );
  }

  const chosen = subspecialties.filter(({ id }) => user.subspecialties.includes(id));
  const interests = [
    user.role && t(`roles.${user.role}.name`),
    user.subspecialties.length > 0
      ? chosen.map(({ name }) => name).join(", ")
      : t("defaultSubspecialties"),
  ];
  const facts = [t(`plans.${user.plan}`), user.orcidId && t("orcid", { orcidId: user.orcidId })];
  return (
    <Card>
      <Text variant="heading">{user.email}</Text>
      <Text variant="small" tone="secondary">
        {interests.filter(Boolean).join(" · ")}
      </Text>
      <Text variant="meta" tone="quiet">
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </Card>
  );
}
