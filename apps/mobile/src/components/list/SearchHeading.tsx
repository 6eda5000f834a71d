import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { LargeTitle } from "@/components/shared";
import { SearchField } from "@/components/shared/SearchField";
import { themedStyles } from "@/theme";

interface SearchHeadingProps {
  title: string;
  meta?: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Filters or tabs below the field. */
  children?: ReactNode;
}

/** The title and search field that stay above a searchable list. */
export function SearchHeading({
  title,
  meta,
  children,
  ...field
}: SearchHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <LargeTitle title={title} meta={meta} />
      <View style={[styles.field, !children && styles.lastField]}>
        <SearchField {...field} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  container: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  field: { paddingTop: space.md, paddingBottom: space.xs },
  lastField: { paddingBottom: space.md },
}));
