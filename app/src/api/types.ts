export * from './generated/kinline.schemas';
