import "./preview.css";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";

import { App } from "../App";
import { deviceServices } from "../services/deviceServices";
import { createBrowserServices } from "./browserServices";

const services = Platform.OS === "web" ? createBrowserServices() : deviceServices;

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
