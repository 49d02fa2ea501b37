export { Author } from './auth/Author';
export { type Build } from './build';
export { OperatorError, Refused } from './errors';
export { exportSite } from './exportSite';
export { Publisher } from './publishing/Publisher';
export { type RunningServer, serve, type ServeOptions } from './serve';
export { DataFolder } from './storage/DataFolder';
