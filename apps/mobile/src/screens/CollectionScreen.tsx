import type { ReactElement } from "react";

import { AllSavedView } from "@/components/library/AllSavedView";
import { CollectionEmpty } from "@/components/library/CollectionEmpty";
import { CollectionView } from "@/components/library/CollectionView";
import { Header, Screen } from "@/components/shared";
import { useCollections } from "@/features/library/useLibrary";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function CollectionScreen({ route }: RootScreenProps<"Collection">): ReactElement {
  const back = useBack();
  const collectionId = route.params?.collectionId;
  const collection = useCollections().find(({ id }) => id === collectionId);

  if (collectionId === undefined) return <AllSavedView />;
  if (collection) return <CollectionView collection={collection} />;
  return (
    <Screen>
      <Header {...back} />
      <CollectionEmpty reason="deleted" />
    </Screen>
  );
}
