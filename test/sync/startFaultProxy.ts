import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { LOOPBACK_HOST } from "../../dev/addresses";

/**
 * "cut" closes every connection. "stall" holds all bytes until the mode changes. "drop-replies"
 * forwards requests and discards what the target sends back.
 */
export type ProxyMode = "forward" | "cut" | "stall" | "drop-replies";

export interface FaultProxyOptions {
  targetPort: number;
  /** By default the system chooses a free port. */
  port?: number;
  /** Added to each exchange, half in each direction. */
  roundTripMilliseconds?: number;
}

export interface FaultProxy {
  port: number;
  setMode: (mode: ProxyMode) => void;
  close: () => Promise<void>;
}

/** Forwards TCP between two loopback ports, so it carries HTTP, WebChannel and gRPC alike. */
export async function startFaultProxy({
  targetPort,
  port = 0,
  roundTripMilliseconds = 0,
}: FaultProxyOptions): Promise<FaultProxy> {
  const sockets = new Set<Socket>();
  const stalledDeliveries: (() => void)[] = [];
  let mode: ProxyMode = "forward";

  function scheduleDelivery(deliver: () => void): void {
    // Timers with equal delays fire in order.
    if (mode === "stall") stalledDeliveries.push(deliver);
    else setTimeout(deliver, roundTripMilliseconds / 2);
  }

  function forwardBytes(source: Socket, destination: Socket, isReply: boolean): void {
    sockets.add(source.setNoDelay());
    source.on("data", (bytes) => {
      if (!isReply || mode !== "drop-replies") scheduleDelivery(() => destination.write(bytes));
    });
    source.on("error", () => source.destroy());
    source.on("close", () => {
      sockets.delete(source);
      scheduleDelivery(() => destination.end());
    });
  }

  function setMode(nextMode: ProxyMode): void {
    // A connection that has lost bytes cannot be used again.
    if (nextMode === "cut" || mode === "drop-replies") {
      for (const socket of sockets) socket.destroy();
    }
    mode = nextMode;
    for (const deliver of stalledDeliveries.splice(0)) scheduleDelivery(deliver);
  }

  const server = createServer((client) => {
    if (mode === "cut") {
      client.destroy();
      return;
    }
    const target = connect(targetPort, LOOPBACK_HOST);
    forwardBytes(client, target, false);
    forwardBytes(target, client, true);
  });
  await once(server.listen(port, LOOPBACK_HOST), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    async close() {
      setMode("cut");
      await once(server.close(), "close");
    },
  };
}
