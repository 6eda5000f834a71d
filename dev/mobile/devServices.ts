import { type AppServices, createDeviceServices } from "@lamella/mobile/root";

import { createPurchaseStandIn } from "./purchaseStandIn";

const SAMPLE_NOTICE = "Sample papers, all invented.";

export function createDevServices(): AppServices {
  const hasRealPapers = process.env.EXPO_PUBLIC_REAL_PAPERS === "1";
  const services = createDeviceServices();
  return {
    ...services,
    purchases: createPurchaseStandIn(services.storage),
    notice: hasRealPapers ? undefined : SAMPLE_NOTICE,
  };
}
