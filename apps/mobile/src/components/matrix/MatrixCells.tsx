import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MatrixColumn } from "@/features/matrix/columns";
import type { GridLayout } from "@/features/matrix/gridLayout";
import type { MatrixSection } from "@/features/matrix/sections";
import { themedStyles } from "@/theme";

import { MatrixCell } from "./MatrixCell";
import { SectionBand } from "./SectionBand";

interface MatrixCellsProps {
  section: MatrixSection;
  columns: MatrixColumn[];
  layout: GridLayout;
  onOpen: (cell: { subspecialty: string; topic?: string }) => void;
}

export function MatrixCells({ section, columns, layout, onOpen }: MatrixCellsProps): ReactElement {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  return (
    <View>
      <SectionBand kind={section.kind} />
      {section.rows.map((row) => (
        <View key={row.subspecialtyId} style={[styles.row, { height: layout.rowHeight }]}>
          {columns.map(({ topicId, name, countIn, peak }) => (
            <MatrixCell
              key={topicId ?? "all"}
              label={t("cell", {
                row: row.name ?? t("unfiled"),
                column: name,
                count: countIn(row),
              })}
              count={countIn(row)}
              peak={peak}
              width={layout.getColumnWidth(name)}
              asBar={columns.length === 1}
              onPress={() =>
                onOpen({ subspecialty: row.subspecialtyId, ...(topicId && { topic: topicId }) })
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({ row: { flexDirection: "row" } }));
