import { App } from "@lamella/mobile/root";
import { registerRootComponent } from "expo";

import { createDevServices } from "./mobile/devServices";

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
