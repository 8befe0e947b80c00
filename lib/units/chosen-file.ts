import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { limits } from "@shared/limits";
import { unitsApi } from "@shared/units/api";
import { RequestError } from "../api/errors";
import { request } from "../api/request";
import { showFailure } from "../feedback/toast";
import { i18n } from "../i18n";
import { bytesOf } from "./device-files";

/** Lets the person pick a file, and has the server say what importing it would do. */
export function useChosenFile(siteId: string) {
  const check = useMutation({
    async mutationFn(asset: DocumentPickerAsset) {
      if ((asset.size ?? 0) > limits.importFileBytes)
        throw new RequestError({ code: "too_large", message: i18n.t("units:file.tooLarge") });
      const body = await bytesOf(asset);
      return {
        name: asset.name,
        body,
        preview: await request(unitsApi.previewImport, { params: { id: siteId }, body }),
      };
    },
  });

  // Any type is offered, since phones and desktops give CSV files many different ones.
  const choose = () =>
    getDocumentAsync({ base64: false }).then(({ assets }) => assets?.[0] && check.mutate(assets[0]), showFailure);

  return { choose, file: check.data, error: check.error, checking: check.isPending };
}
