import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerApp } from "./components/app/registerApp";
import { createDeviceAlertSound } from "./services/deviceAlertSound";

registerApp({ storage: AsyncStorage, alertSound: createDeviceAlertSound() });
