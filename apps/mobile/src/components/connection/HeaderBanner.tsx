import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/shared";
import { themedStyles } from "@/theme";

/** A `Banner` between a screen's `Header` and its title. */
export function HeaderBanner(props: ComponentProps<typeof Banner>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Banner {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ container: { paddingBottom: space.sm } }));
