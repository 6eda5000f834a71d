import "./api/configureZod";

export { App } from "./App";
export type { AppServices } from "./services/appServices";
export { createDeviceServices } from "./services/deviceServices";
export type { Product, PurchaseService } from "./services/purchases";
