import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // Without this alias MathJax brings its default font along with the TeX font that the app uses.
  resolve: { alias: { '#default-font': '@mathjax/mathjax-tex-font/mjs' } },
  // The typesetter is one large chunk, which loads after signing in.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2500 },
});
