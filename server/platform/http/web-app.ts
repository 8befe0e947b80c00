import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import { packagePath } from "../package-root";

/** The phone app's web build at `/app/`, and the short links that lead into it. */
export function createWebAppRouter() {
  const folder = packagePath("dist", "app");
  const files = expressStaticGzip(folder, {
    index: false,
    enableBrotli: true,
    orderPreference: ["br"],
    // Every file but the page itself has a hash of its content in its name.
    serveStatic: { immutable: true, maxAge: "1y", redirect: false },
  });
  return Router({ strict: true })
    .get(["/", "/app"], (_request, response) => response.redirect("/app/"))
    .get(["/c/:code", "/r/:token"], (request, response) => response.redirect(`/app${request.path}`))
    .use("/app", files)
    .get("/app/{*screen}", (_request, response) => response.sendFile("index.html", { root: folder }));
}
