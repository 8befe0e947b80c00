import { Counter, Gauge, Histogram, type Registry } from "prom-client";
import { SECOND } from "@shared/durations";
import { isOver, type Call } from "./routing/call";

export function createCallMetrics(registry: Registry, countRemembered: () => number) {
  const registers = [registry];
  const finished = new Counter({
    name: "intercom_calls_total",
    help: "Calls that are over, by outcome and by what ended them",
    labelNames: ["outcome", "reason"],
    registers,
  });
  const ringTime = new Histogram({
    name: "intercom_call_ring_seconds",
    help: "From call.start to the first ring being sent",
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1],
    registers,
  });
  const answerTime = new Histogram({
    name: "intercom_call_answer_seconds",
    help: "From the start of a call to its answer",
    buckets: [1, 2, 5, 10, 15, 25, 50, 75, 120],
    registers,
  });
  new Gauge({
    name: "intercom_calls_in_memory",
    help: "Calls that this server's sockets are in, or were in during the last seconds",
    registers,
    collect() {
      this.set(countRemembered());
    },
  });

  return {
    startRingTimer: () => ringTime.startTimer(),
    observe(before: Call, call: Call) {
      if (before.answeredAt === null && call.answeredAt !== null) {
        answerTime.observe((call.answeredAt - call.startedAt) / SECOND);
      }
      if (!isOver(call)) return;
      finished.inc({ outcome: call.state === "ended" ? "answered" : call.state, reason: call.endReason ?? "" });
    },
  };
}
