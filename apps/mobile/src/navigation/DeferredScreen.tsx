import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { Header, LargeTitle, Screen } from "@/components/shared";

import type { TabParamList } from "./types";
import { useBack } from "./useBack";

/** Renders only `header` in the first frame, so that mounting `children` does not delay a tap. */
function DeferredScreen({
  header,
  children,
}: PropsWithChildren<{ header: ReactElement }>): ReactNode {
  const [isFirstFrame, setFirstFrame] = useState(true);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isFirstFrame ? <Screen>{header}</Screen> : children;
}

/** For a tab whose header has the tab's `name` as its title. */
export function DeferredTabScreen({
  name,
  children,
}: PropsWithChildren<{ name: keyof TabParamList }>): ReactElement {
  const { t } = useTranslation("navigation");
  const header = <Header leading={<LargeTitle title={t(name)} />} />;
  return <DeferredScreen header={header}>{children}</DeferredScreen>;
}

/** For a pushed screen whose header has a Back button. */
export function DeferredStackScreen({ children }: PropsWithChildren): ReactElement {
  const back = useBack();
  return <DeferredScreen header={<Header {...back} />}>{children}</DeferredScreen>;
}
