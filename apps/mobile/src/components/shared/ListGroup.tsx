import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme";

import { Card } from "./Card";

/** A card of `ListRow`s with hairlines between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, size }) => ({
  group: { gap: 0, padding: 0, overflow: "hidden" },
  divided: { borderTopWidth: size.hairline, borderColor: colors.hairline },
}));
