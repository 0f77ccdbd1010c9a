import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/dashboard/',
  // The libraries' "use client" directives concern server components only.
  build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
});
