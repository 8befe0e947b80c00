import type { RouteProp } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import type { IconName } from "@/components/ui";

type Routes = ReactNavigation.RootParamList;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Pick<Routes, Name>, Name>;
}

export interface Screen<Props = object> {
  /** Its address in the web build and in links, such as "units/:unitId". Other parameters go in the query. */
  path: string;
  component(props: Props): ReactNode;
  /** It also works for someone who holds no place in any site, and so cannot call `useStanding`. */
  siteless?: true;
}

/** An area's screens, by route name. */
export type Screens<AreaRoutes> = { [Name in keyof AreaRoutes & keyof Routes]: Screen<ScreenProps<Name>> };

export interface Tab {
  component: ComponentType;
  /** A hook that gives the count on the tab. */
  useBadge?(): number;
}

export interface PlacedTab extends Tab, Pick<Screen, "path" | "siteless"> {
  icon: IconName;
}
