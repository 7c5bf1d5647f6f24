/** `npm start`: installs and builds what is missing, then becomes the server. */
await import('./build.mjs');
process.argv.splice(2, 0, 'start');
await import(new URL('../server/bin/shared-compliance.js', import.meta.url).href);

export {};
