import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build. It may load nothing from, and send nothing to, another host. */
export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode decoder is WebAssembly, and React Native for the web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(serveStatic, {
    root: webDir,
    // Expo puts fonts under assets/node_modules, and workspaces under names with dots.
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(response, path) {
      const isFingerprinted = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(path);
      response.setHeader('cache-control', isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
