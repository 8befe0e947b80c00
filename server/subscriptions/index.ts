import { subscriptionsApi } from "@shared/subscriptions/api";
import { PERIOD_MS } from "@shared/subscriptions/plans";
import { authorize } from "../access";
import { Refusal } from "../platform/errors";
import type { FeatureFactory } from "../platform/feature";
import { route } from "../platform/http/route";
import { loadSubscription, setSubscription } from "./subscriptions";

export { setSubscription };

export const subscriptionsFeature: FeatureFactory = (platform) => ({
  routes: [
    route(subscriptionsApi.read, async ({ actor, params }) => {
      await authorize(platform, actor.userId, "site.view", params.id);
      return loadSubscription(platform, params.id);
    }),

    route(subscriptionsApi.purchase, async ({ actor, params, body }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      if (platform.settings.billing === "manual") {
        throw new Refusal("forbidden", "Plans on this server are set by its operator");
      }
      const renewsAt = new Date(platform.clock.now().getTime() + PERIOD_MS);
      return setSubscription(platform, params.id, { plan: body.plan, renewsAt });
    }),
  ],
});
