import { cancelAllOf } from './service.js';
import { requestRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: requestRoutes, onRevoke: cancelAllOf };
