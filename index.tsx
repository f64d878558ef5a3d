import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import { deviceServices } from "./services/deviceServices";

void preventAutoHideAsync();
registerRootComponent(() => <App services={deviceServices} />);
