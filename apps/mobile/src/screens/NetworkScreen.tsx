import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CoauthorList } from "@/components/network/CoauthorList";
import { FollowingList } from "@/components/network/FollowingList";
import { NetworkOfflineBanner } from "@/components/network/NetworkOfflineBanner";
import { NewWorkList } from "@/components/network/NewWorkList";
import { ResearcherSearchResults } from "@/components/network/ResearcherSearchResults";
import { type NetworkSection, SectionTabs } from "@/components/network/SectionTabs";
import { Header, LargeTitle, Screen } from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import { useBack } from "@/navigation/useBack";
import { themedStyles } from "@/theme";

export function NetworkScreen(): ReactElement {
  const { t } = useTranslation("network");
  const styles = useStyles();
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
      <NetworkOfflineBanner />
      <View style={styles.controls}>
        <View style={styles.heading}>
          <LargeTitle title={t("title")} />
          <SearchField value={text} onChangeText={setText} placeholder={t("search.placeholder")} />
        </View>
        {searchText === "" && <SectionTabs selected={selectedSection} onSelect={selectSection} />}
      </View>
      {renderList()}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  controls: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  heading: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
}));
