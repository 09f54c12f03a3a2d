// Runs the browser tests in shards, each of which starts its own emulators. The Firestore emulator
// keeps the listeners of closed pages and reruns their queries on every write, so one instance
// becomes too slow after about 200 tests.
import { spawnSync } from "node:child_process";

const SHARD_COUNT = 6;

for (let shardNumber = 1; shardNumber <= SHARD_COUNT; shardNumber += 1) {
  const shardOption = `--shard=${shardNumber}/${SHARD_COUNT}`;
  const { status } = spawnSync("playwright", ["test", shardOption], { stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}
