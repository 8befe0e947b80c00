/** @jsxImportSource preact */
import { useEffect, useState } from "preact/hooks";
import { SECOND } from "@shared/durations";

export function Elapsed({ since }: { since: number }) {
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - since) / SECOND)), SECOND);
    return () => clearInterval(timer);
  }, [since]);

  return <p role="timer">{`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}</p>;
}
