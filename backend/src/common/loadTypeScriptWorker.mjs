// Workers do not inherit their parent's TypeScript loader, so a checkout starts them through this.
import { register } from 'tsx/esm/api';

register();
await import(process.argv[2]);
