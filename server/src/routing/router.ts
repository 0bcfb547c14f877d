import { type Coordinate } from '../coordinates';

export interface DriveTime {
  seconds: number;
  distanceMeters: number;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Router {
  /** Returns null when a point is outside the roads, or no road joins the two. */
  getDriveTime(from: Coordinate, to: Coordinate): Promise<DriveTime | null>;
  /** Returns a Mapbox vector tile, which is empty where there are no streets. */
  getStreetTile(tile: TileAddress): Promise<Buffer>;
}
