import { expect, test } from "vitest";
import { reachProblem } from "@/lib/qr-codes/reach";

test.each([
  ["https://door.example.com", undefined],
  ["https://10.example.com", undefined],
  ["https://172.32.0.1", undefined],
  ["https://[2001:db8::1]", undefined],
  ["http://door.example.com", "insecure"],
  ["http://localhost:8080", "local"],
  ["https://raspberrypi.local", "local"],
  ["https://192.168.1.20", "local"],
  ["https://172.31.0.1", "local"],
  ["https://[::1]:8443", "local"],
  ["https://[fd12::1]", "local"],
])("a QR code for %s has the problem: %s", (base, reason) => {
  expect(reachProblem(`${base}/v/token`)?.reason).toBe(reason);
});
