import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { SearchHeading } from "@/components/list/SearchHeading";
import { CoauthorList } from "@/components/network/CoauthorList";
import { FollowingList } from "@/components/network/FollowingList";
import { NewWorkList } from "@/components/network/NewWorkList";
import { ResearcherSearchResults } from "@/components/network/ResearcherSearchResults";
import { type NetworkSection, SectionTabs } from "@/components/network/SectionTabs";
import { Header, Screen } from "@/components/shared";
import { useBack } from "@/navigation/useBack";

export function NetworkScreen(): ReactElement {
  const { t } = useTranslation("network");
  const back = useBack();
  const [text, setText] = useState("");
  const [selectedSection, selectSection] = useState<NetworkSection>("following");
  const searchText = text.trim();

  function renderList(): ReactElement {
    if (searchText) return <ResearcherSearchResults text={searchText} />;
    if (selectedSection === "newWork") return <NewWorkList />;
    if (selectedSection === "coauthors") return <CoauthorList />;
    return <FollowingList onShowCoauthors={() => selectSection("coauthors")} />;
  }

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      <SearchHeading
        title={t("title")}
        placeholder={t("search.placeholder")}
        value={text}
        onChangeText={setText}
      >
        {searchText === "" && <SectionTabs selected={selectedSection} onSelect={selectSection} />}
      </SearchHeading>
      {renderList()}
    </Screen>
  );
}
