export * from './TileMap';
