export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}
