import "./global.css";
import { registerRootComponent } from "expo";
import { Root } from "./app/navigation/root";
import { takeCalls } from "./lib/calls/take-calls";
import { stayInStep } from "./lib/realtime/stay-in-step";

takeCalls();
stayInStep();
registerRootComponent(Root);
