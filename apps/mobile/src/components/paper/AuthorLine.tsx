import type { Author } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { useOpenResearcher } from "@/features/network/useOpenResearcher";
import { themedStyles } from "@/theme";

const COLLAPSED_COUNT = 3;

/** `lastName` is null for a group, and undefined until the paper's detail has loaded. */
type ListedAuthor = Pick<Author, "name" | "orcid"> & Partial<Pick<Author, "lastName">>;

function AuthorLink({ author }: { author: ListedAuthor }): ReactElement {
  const styles = useStyles();
  const openResearcher = useOpenResearcher();
  const isGroup = author.lastName === null;
  const label = (
    <Text variant="rowName" tone={isGroup ? "secondary" : "accent"}>
      {author.name}
    </Text>
  );

  if (isGroup) return <View style={styles.target}>{label}</View>;
  return (
    <Touchable onPress={() => openResearcher(author)} style={styles.target}>
      <View style={styles.chip}>{label}</View>
    </Touchable>
  );
}

export function AuthorLine({ authors }: { authors: ListedAuthor[] }): ReactElement | null {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const overflowCount = authors.length - COLLAPSED_COUNT;
  const isCollapsible = overflowCount > 1;
  const visibleAuthors = isCollapsible && !isExpanded ? authors.slice(0, COLLAPSED_COUNT) : authors;

  if (authors.length === 0) return null;
  return (
    <View style={styles.container}>
      {visibleAuthors.map((author, index) => (
        <AuthorLink key={index} author={author} />
      ))}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.target}
        >
          <Text variant="label" tone="accent">
            {isExpanded ? t("authors.fewer") : t("authors.more", { count: overflowCount })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.round,
  },
}));
