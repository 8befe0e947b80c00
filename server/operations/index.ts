import { Router } from "express";
import type { FeatureFactory } from "../platform/feature";
import { healthRoute } from "./health";
import { metricsPage } from "./metrics";
import { openApiDocument } from "./openapi";
import { referencePage } from "./reference-page";

export { obey, snapshotFolderOf, type Order } from "./orders";

export const operationsFeature: FeatureFactory = (platform) => {
  let document: string | undefined;
  let page: string | undefined;
  return {
    routes: [healthRoute(platform)],
    pages: Router()
      .get("/openapi.json", (_request, response) => {
        response.type("json").send((document ??= JSON.stringify(openApiDocument(platform.publicUrl))));
      })
      .get("/api", (_request, response) => response.send((page ??= referencePage())))
      .use(metricsPage(platform)),
  };
};
