/** @jsxImportSource preact */
import { useEffect, useState } from "preact/hooks";
import { timerText } from "@shared/calls/length";
import { SECOND } from "@shared/durations";

export function Elapsed({ since }: { since: number }) {
  const [now, setNow] = useState(since);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  return <p role="timer">{timerText(now - since)}</p>;
}
