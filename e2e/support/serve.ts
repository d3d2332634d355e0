import { serveWebExport } from '../../dev/serve-web-export';

serveWebExport(Number(process.argv[2]));
