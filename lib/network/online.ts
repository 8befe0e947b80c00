import { create } from "zustand";

interface Connectivity {
  hasNetwork: boolean;
  /** The socket has dropped or cannot connect. Never so while signed out, or during its first attempt. */
  serverLost: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ hasNetwork: true, serverLost: false }));

const online = ({ hasNetwork, serverLost }: Connectivity) => hasNetwork && !serverLost;

export const useOnline = () => useConnectivity(online);

export const isOnline = () => online(useConnectivity.getState());
