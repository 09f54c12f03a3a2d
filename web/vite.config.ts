import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  // Relative asset paths let any static host serve the build from any directory.
  base: "./",
  plugins: [react(), tailwindcss()],
  // The import worker loads its libraries on demand, which the default iife format cannot do.
  worker: { format: "es" },
  // Every page needs React and the Firebase SDK, so splitting the entry chunk would save nothing.
  build: { chunkSizeWarningLimit: 1800 },
});
