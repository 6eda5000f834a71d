import { DESIGNS, EVIDENCE_LEVELS, type EvidenceLevel } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill, PillRow, showToast } from "@/components/shared";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { useFavoriteJournalCount } from "@/features/journals/useFavoriteJournalCount";
import { NUMERALS } from "@/features/papers/evidence";

import { FilterPill } from "./FilterPill";

interface FilterBarProps {
  filtering: FeedFiltering;
  total: number | undefined;
}

export function FilterBar({ filtering, total }: FilterBarProps): ReactElement {
  const { t } = useTranslation(["feed", "evidence"]);
  const navigation = useNavigation();
  const favoriteCount = useFavoriteJournalCount();
  const { levels, designs, favoritesOnly } = filtering.filters;

  function toggleFavorites(): void {
    if (!favoritesOnly && favoriteCount === 0) {
      showToast({ message: t("filters.noFavorites") });
      navigation.navigate(
        "Tabs",
        { screen: "Matrix", params: { view: "journals" } },
        { pop: true },
      );
    } else {
      filtering.change({ favoritesOnly: !favoritesOnly });
    }
  }

  function nameLevels(chosen: EvidenceLevel[]): string {
    if (chosen.length === 0) return t("filters.level");
    return t("evidence:level", { numeral: chosen.map((level) => NUMERALS[level]).join(", ") });
  }

  function nameDesigns(): string {
    if (designs.length > 1) return t("filters.designs", { count: designs.length });
    return designs[0] ? t(`evidence:design.${designs[0]}`) : t("filters.design");
  }

  return (
    <PillRow>
      <Pill label={t("filters.all")} selected={!filtering.isActive} onPress={filtering.clear} />
      <FilterPill
        label={nameLevels(levels)}
        title={t("filters.levelTitle")}
        options={EVIDENCE_LEVELS.map((value) => ({
          value,
          label: nameLevels([value]),
          description: t(`evidence:levels.${value}`),
        }))}
        selected={levels}
        onChange={(chosen) => filtering.change({ levels: chosen })}
        total={total}
      />
      <FilterPill
        label={nameDesigns()}
        title={t("filters.designTitle")}
        options={DESIGNS.map((value) => ({ value, label: t(`evidence:design.${value}`) }))}
        selected={designs}
        onChange={(chosen) => filtering.change({ designs: chosen })}
        total={total}
      />
      <Pill
        role="checkbox"
        icon={favoritesOnly ? "star" : "star-outline"}
        label={t("filters.favorites")}
        selected={favoritesOnly}
        onPress={toggleFavorites}
      />
    </PillRow>
  );
}
