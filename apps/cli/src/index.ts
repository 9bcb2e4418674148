export { createNodeFiles } from './platform/files';
export { createNodePorts, nodePbkdf2 } from './platform/ports';
export { createNodeTransport, type NodeTransport } from './platform/transport';
export { runProcess } from './run-process';
