import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text, Touchable } from "@/components/primitives";
import { OptionList, Sheet } from "@/components/shared";
import { PLAYBACK_RATES, type PlaybackRate } from "@/features/briefing/playbackRate";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

export function RateButton(): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const player = useBriefingPlayer();
  const rate = useBriefingState((state) => state.rate);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function selectRate(selectedRate: PlaybackRate): void {
    player.setRate(selectedRate);
    setSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t("rate.button", { rate })}
        onPress={() => setSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="label">{t("rate.value", { rate })}</Text>
      </Touchable>
      <Sheet visible={isSheetOpen} title={t("rate.title")} onClose={() => setSheetOpen(false)}>
        <OptionList
          options={PLAYBACK_RATES.map((value) => ({
            value,
            label: t("rate.value", { rate: value }),
          }))}
          selected={[rate]}
          onSelect={selectRate}
        />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: size.row,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
}));
