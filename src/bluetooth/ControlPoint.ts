import pLimit from 'p-limit';

import type { GattLink } from '@/services/bluetoothCentral';
import type { Clock } from '@/services/clock';

/** The result codes that the Fitness Machine and User Data control points share. */
export const ResultCode = {
  success: 1,
  unsupported: 2,
  invalidParameter: 3,
  failed: 4,
  notPermitted: 5,
} as const;

interface ControlPointResponse {
  resultCode: number;
  parameters: Uint8Array;
}

interface ControlPointOptions {
  uuid: string;
  responseOpcode: number;
  timeoutMs: number;
}

/** A characteristic that answers each write with an indication, one command at a time. */
export class ControlPoint {
  private readonly runExclusively = pLimit(1);
  private pendingCommand: {
    opcode: number;
    resolve(response: ControlPointResponse): void;
  } | null = null;

  constructor(
    private readonly link: GattLink,
    private readonly clock: Clock,
    private readonly options: ControlPointOptions,
  ) {
    link.subscribe(options.uuid, (bytes) => this.handleIndication(bytes));
  }

  /** Resolves to null when the write fails or no response arrives within `timeoutMs`. */
  sendCommand(opcode: number, parameters: number[] = []): Promise<ControlPointResponse | null> {
    return this.runExclusively(
      () =>
        new Promise<ControlPointResponse | null>((resolve) => {
          const cancelTimeout = this.clock.setTimeout(() => resolve(null), this.options.timeoutMs);
          const finishCommand = (response: ControlPointResponse | null): void => {
            cancelTimeout();
            resolve(response);
          };
          this.pendingCommand = { opcode, resolve: finishCommand };
          this.link
            .write(this.options.uuid, Uint8Array.of(opcode, ...parameters))
            .catch(() => finishCommand(null));
        }),
    );
  }

  private handleIndication(bytes: Uint8Array): void {
    const [responseOpcode, requestOpcode, resultCode] = bytes;
    if (responseOpcode !== this.options.responseOpcode || resultCode === undefined) return;
    if (this.pendingCommand && requestOpcode === this.pendingCommand.opcode) {
      this.pendingCommand.resolve({ resultCode, parameters: bytes.subarray(3) });
    }
  }
}
