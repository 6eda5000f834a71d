import { type AppServices, createDeviceServices } from "@lamella/mobile/root";

const SAMPLE_NOTICE = "Sample papers, all invented.";

export function createDevServices(): AppServices {
  const hasRealPapers = process.env.EXPO_PUBLIC_REAL_PAPERS === "1";
  return { ...createDeviceServices(), notice: hasRealPapers ? undefined : SAMPLE_NOTICE };
}
