import { Router, type RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import { errorStatuses } from "@shared/api/errors";
import { SCRIPT_FOLDER } from "@shared/visits/page";
import { problemOf } from "../platform/errors";
import type { FeatureFactory } from "../platform/feature";
import { packagePath } from "../platform/package-root";
import { loadVisit } from "../visits";
import { readTemplate, type Template } from "./template";

/** The page that a QR code or an invitation opens. */
export const visitorPageFeature: FeatureFactory = (platform) => {
  let template: Template | undefined;

  const sendPage: RequestHandler<{ token: string }> = async (request, response) => {
    template ??= await readTemplate(packagePath("dist", "visitor", "index.html"), platform.publicUrl);
    const data = await loadVisit(platform, request.params.token).catch((failure: unknown) => {
      const error = problemOf(failure, platform.log);
      response.status(errorStatuses[error.code]);
      return { error };
    });
    response.set(template.headers).type("html").send(template.fill(data));
  };

  const scripts = expressStaticGzip(packagePath("dist", "visitor", "scripts"), {
    index: false,
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: { immutable: true, maxAge: "1y", redirect: false },
  });

  return { pages: Router().get(["/v/:token", "/i/:token"], sendPage).use(SCRIPT_FOLDER, scripts) };
};
