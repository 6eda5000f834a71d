import { registerRootComponent } from "expo";

import { App, createDeviceServices } from "./src/root";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
