import { mergeConfig } from "vite";
import productionConfig from "../../web/vite.config.ts";

export default mergeConfig(productionConfig, {
  // Vite does not scan workers for dependencies, and reloads the page when it finds one later.
  optimizeDeps: { entries: ["index.html", "../../web/src/**/*.worker.ts"] },
});
