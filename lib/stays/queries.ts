import { unitsApi } from "@shared/units/api";
import { useRecord } from "../queries/hooks";

export const useRoom = (roomId: string | undefined) =>
  useRecord("units", unitsApi.read, { params: { id: roomId ?? "" }, enabled: !!roomId }).data;
