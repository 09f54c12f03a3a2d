import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  // Relative asset paths let any static host serve the build from any directory.
  base: "./",
  plugins: [react(), tailwindcss()],
});
