import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: 'web',
  plugins: [rnw()],
  // In a browser, the server is the one that served the page.
  define: { 'process.env.QRPAY_SERVER_URL': 'location.origin' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { input: ['web/index.html', 'web/till.html', 'web/sandbox/index.html'] },
  },
});
