import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/dashboard/',
  build: {
    // The entry chunk holds only libraries that every page needs. Pages, map and chart load lazily.
    chunkSizeWarningLimit: 1_000,
    // The libraries' "use client" directives concern server components only.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
