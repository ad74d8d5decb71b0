import KDBush from 'kdbush';
import type { Door } from '../../../generated';
import { namedIn } from '../../rules';
import type { Network } from '../format';
import { boxAround, lonLatOf } from '../geometry';
import { namesOf } from '../topology';
import type { Projection } from './RoadShapes';

/** A point this near to a mapped address is that address. The index is asked from the inside out. */
const ADDRESS_RADII_METRES = [1, 3, 6, 10, 15];

/** Tells which roads are the street of a door's address. */
export class AddressStreets {
  private readonly index: KDBush;

  constructor(private readonly network: Network) {
    this.index = KDBush.from(network.addresses.points.buffer);
  }

  /** By the address that the caller gave, and otherwise by the map's. `roads` come nearest first. */
  among(roads: Projection[], door: Door): Projection[] {
    const given = door.street ? this.namedIn(door.street, roads) : [];
    if (given.length > 0 || roads.length === 0) return given;
    const mapped = this.mappedStreet(door, roads[0].metres);
    return mapped ? this.namedIn(mapped, roads) : [];
  }

  private namedIn(address: string, roads: Projection[]): Projection[] {
    const { network } = this;
    return namedIn(address, roads, ({ segment }) =>
      namesOf(network, network.segments.name[segment])
    );
  }

  /** A point that is nearer to a road than to an address was put on that road. */
  private mappedStreet(door: Door, metresToRoad: number): string | undefined {
    for (const radius of ADDRESS_RADII_METRES) {
      const [address] = this.index.range(
        ...boxAround(lonLatOf(door), Math.min(radius, metresToRoad))
      );
      if (address !== undefined)
        return namesOf(this.network, this.network.addresses.street[address])[0];
    }
    return undefined;
  }
}
