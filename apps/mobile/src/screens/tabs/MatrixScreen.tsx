import type { IsoDate } from "@lamella/contract";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FavoriteJournals } from "@/components/journal/FavoriteJournals";
import { CountsFrame } from "@/components/matrix/CountsFrame";
import { EmptyWeek } from "@/components/matrix/EmptyWeek";
import { MatrixGrid } from "@/components/matrix/MatrixGrid";
import { MatrixSkeleton } from "@/components/matrix/MatrixSkeleton";
import { TopicsNotice } from "@/components/matrix/TopicsNotice";
import { WeekPicker } from "@/components/matrix/WeekPicker";
import { Header, LargeTitle, Pill, PillRow, Screen } from "@/components/shared";
import { useMatrix } from "@/features/matrix/useMatrix";
import type { TabParamList } from "@/navigation/types";
import { themedStyles } from "@/theme";

const VIEWS = ["topics", "journals"] as const;

export function MatrixScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, "Matrix">): ReactElement {
  const { t } = useTranslation(["matrix", "navigation"]);
  const styles = useStyles();
  const shownView = route.params?.view === "journals" ? "journals" : "topics";
  const [week, setWeek] = useState<IsoDate>();
  const query = useMatrix(week);

  return (
    <Screen>
      <Header leading={<LargeTitle title={t("navigation:Matrix")} />}>
        {shownView === "topics" && (
          <View style={styles.week}>
            <WeekPicker week={query.data?.weekStart ?? week} onChange={setWeek} />
          </View>
        )}
      </Header>
      <View role="radiogroup" style={styles.views}>
        <PillRow wrap>
          {VIEWS.map((view) => (
            <Pill
              key={view}
              role="radio"
              label={t(`views.${view}`)}
              selected={view === shownView}
              onPress={() => navigation.setParams({ view })}
            />
          ))}
        </PillRow>
      </View>
      {shownView === "journals" ? (
        <FavoriteJournals />
      ) : (
        <CountsFrame query={query} skeleton={<MatrixSkeleton />}>
          {(matrix) => (
            <>
              {matrix.rows.some(({ total, counts }) => Math.max(total, ...counts) > 0) ? (
                <MatrixGrid matrix={matrix} onRefresh={query.refetch} />
              ) : (
                <EmptyWeek week={matrix.weekStart} onChangeWeek={setWeek} />
              )}
              <TopicsNotice />
            </>
          )}
        </CountsFrame>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  week: { paddingRight: space.sm },
  views: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
