// Separate from index.ts, so that Jest can load it with Firebase's React Native build.
export { connectToEmulators } from "../../dev/connectToEmulators";
