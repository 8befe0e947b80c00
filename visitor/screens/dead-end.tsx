/** @jsxImportSource preact */
import type { Problem } from "@shared/api/errors";
import { Icon } from "../parts/icon";
import { texts } from "../texts";

/** The link is dead, or with another `problem`, could not be checked. */
export function DeadEnd({ problem }: { problem?: Problem }) {
  const passing = problem && problem.code !== "link_invalid";
  return (
    <main class="page">
      <div class="hero">
        <div class="avatar">
          <Icon name="warning" />
        </div>
        <h1>{passing ? texts.unavailable : texts.deadLink.title}</h1>
        <p>{passing ? problem.message : texts.deadLink.hint}</p>
        {passing && (
          <button class="solid" onClick={() => location.reload()}>
            {texts.tryAgain}
          </button>
        )}
      </div>
    </main>
  );
}
