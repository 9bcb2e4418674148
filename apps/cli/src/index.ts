export { createNodeFiles } from './platform/files';
export { createNodePorts, nodePbkdf2, type NodePorts } from './platform/ports';
export { connectPinned, createNodeTransport, type NodeTransport } from './platform/transport';
export { runProcess } from './run-process';
