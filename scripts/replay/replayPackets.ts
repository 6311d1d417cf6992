import {
  decodePacket,
  listMismatches,
  type Packet,
  type ReplayResult,
  type Values,
} from './capture';

export interface IdentifiedPacket extends Packet {
  id: string;
  expected?: Values;
}

const TOLERANCE = 0.01;

/** A compared key that a packet's `expected` omits must be absent from its measurement. */
export function replayPackets(packets: IdentifiedPacket[]): ReplayResult {
  const results = packets.map((packet) => ({ packet, decoded: decodePacket(packet) }));
  const comparedKeys = new Set([
    'muscleKg',
    ...packets.flatMap((packet) => Object.keys(packet.expected ?? {})),
  ]);
  return {
    output: results.map(({ packet, decoded }) => ({ id: packet.id, decoded })),
    mismatches: results.flatMap(({ packet: { id, expected }, decoded }) =>
      expected
        ? listMismatches({ ...decoded }, expected, comparedKeys, () => TOLERANCE).map(
            (mismatch) => `${id}: ${mismatch}`,
          )
        : [],
    ),
  };
}
