import type { Paper } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { useCollections } from "@/features/library/useLibrary";
import { useRememberPaper } from "@/features/papers/usePapers";
import { useRecord } from "@/sync";
import { themedStyles } from "@/theme";

import { NoteConflictBanner } from "./NoteConflictBanner";
import { SaveToCollectionSheet } from "./SaveToCollectionSheet";

/** A paper's collections and note, on Paper Detail. */
export function PaperLibraryCard({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const navigation = useNavigation();
  const rememberPaper = useRememberPaper();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const note = useRecord("note", paper.pmid);
  const collectionNames = useCollections()
    .filter(({ pmids }) => pmids.includes(paper.pmid))
    .map(({ name }) => name);

  function openNoteEditor(): void {
    rememberPaper(paper);
    navigation.navigate("NoteEditor", { pmid: paper.pmid });
  }

  return (
    <>
      <NoteConflictBanner inset pmid={paper.pmid} />
      <ListGroup>
        <ListRow
          icon="folder-outline"
          label={t(collectionNames.length > 0 ? "paper.savedIn" : "paper.saveToCollection")}
          value={
            collectionNames.length > 1
              ? t("paper.savedInCount", { count: collectionNames.length })
              : collectionNames[0]
          }
          onPress={() => setPickerOpen(true)}
        />
        <View>
          <ListRow
            icon="create-outline"
            label={t(note ? "note.label" : "note.add")}
            onPress={openNoteEditor}
          />
          {note && (
            <Text selectable variant="small" tone="secondary" style={styles.note}>
              {note.text}
            </Text>
          )}
        </View>
      </ListGroup>
      <SaveToCollectionSheet
        paper={paper}
        visible={isPickerOpen}
        onClose={() => setPickerOpen(false)}
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
