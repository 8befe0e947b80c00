import { navigationRef } from "../navigation";

/** After gaining or losing a place, the screens on the stack may no longer apply. */
export const goHome = () => navigationRef.reset({ index: 0, routes: [{ name: "Tabs" }] });
