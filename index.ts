import "./global.css";
import { registerRootComponent } from "expo";
import { Root } from "./app/navigation/root";
import { stayInStep } from "./lib/realtime/stay-in-step";

stayInStep();
registerRootComponent(Root);
