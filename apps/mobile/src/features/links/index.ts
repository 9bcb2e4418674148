export { ShareLinkSheet } from './ShareLinkSheet';
