import { registerRootComponent } from "expo";

import { deviceServices } from "@/lib/device/device-services";
import { createApp } from "@/navigation/create-app";

registerRootComponent(createApp(deviceServices));
