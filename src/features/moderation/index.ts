export { useBlocks } from './blocks';
export { BlockSender } from './BlockSender';
