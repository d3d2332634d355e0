import { serveWebExport } from '../../dev/serve-web-export';
import { exitWithError } from '../../server/exit-with-error';

serveWebExport(Number(process.argv[2])).then((server) => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.close());
}, exitWithError);
