import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { ApiError, type ApiErrorCode, hasErrorCode } from '@/api/ApiError';
import type { Cancel, Clock } from '@/services/clock';
import type { JsonStorage } from '@/storage/JsonStorage';
import { RecordTable } from '@/storage/RecordTable';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface UploadOperation {
  /** `kind:recordId`; a record has at most one operation. */
  id: string;
  kind: string;
  recordId: string;
  payload: unknown;
  /** Set when the server refused the operation. It then waits for `retryRejected`. */
  rejectionCode: ApiErrorCode | null;
}

export interface UploadChannel<Payload> {
  /** Resolves once the operation is stored. It replaces the record's pending operation. */
  enqueue(recordId: string, payload: Payload): Promise<void>;
  /** True until the server has accepted the record's latest operation. */
  hasPending(recordId: string): boolean;
  listPending(): { recordId: string; payload: Payload }[];
}

interface UploadQueueState {
  operations: UploadOperation[];
}

type Send<Payload> = (payload: Payload, recordId: string) => Promise<unknown>;

/** The durable queue of server writes. Each must be idempotent: a lost response repeats it. */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ operations: [] }));
  private readonly table: RecordTable<UploadOperation>;
  private readonly senders = new Map<string, Send<unknown>>();
  private readonly runWrite = pLimit(1);
  private readonly runFlush = pLimit(1);
  /** The pass that has not started yet, and so covers every operation stored until it does. */
  private nextPass: Promise<void> | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private cancelRetry: Cancel | null = null;
  private isDisposed = false;

  constructor(
    storage: JsonStorage,
    private readonly clock: Clock,
  ) {
    this.table = new RecordTable(storage);
  }

  async load(): Promise<void> {
    this.store.setState({ operations: await this.table.list() });
  }

  defineKind<Payload>(kind: string, send: Send<Payload>): UploadChannel<Payload> {
    this.senders.set(kind, send as Send<unknown>);
    return {
      enqueue: async (recordId, payload) => {
        const operation = {
          id: `${kind}:${recordId}`,
          kind,
          recordId,
          payload,
          rejectionCode: null,
        };
        await this.runWrite(() => this.putOperation(operation));
        void this.flush();
      },
      hasPending: (recordId) => this.getOperations().some(({ id }) => id === `${kind}:${recordId}`),
      listPending: () =>
        this.getOperations()
          .filter((operation) => operation.kind === kind)
          .map(({ recordId, payload }) => ({ recordId, payload: payload as Payload })),
    };
  }

  /** Sends what is pending and schedules a retry for what fails. Never rejects. */
  flush(): Promise<void> {
    this.nextPass ??= this.runFlush(() => this.runPass());
    return this.nextPass;
  }

  async retryRejected(): Promise<void> {
    for (const operation of this.getOperations()) {
      if (operation.rejectionCode) await this.setRejectionCode(operation, null);
    }
    await this.flush();
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelRetry?.();
  }

  private getOperations(): UploadOperation[] {
    return this.store.getState().operations;
  }

  private async runPass(): Promise<void> {
    this.nextPass = null;
    this.cancelRetry?.();
    const isComplete = await this.sendPending();
    if (isComplete || this.isDisposed) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.cancelRetry = this.clock.setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Returns false when an operation needs another attempt. */
  private async sendPending(): Promise<boolean> {
    let isComplete = true;
    for (const operation of this.getOperations()) {
      if (operation.rejectionCode || !this.isCurrent(operation)) continue;
      try {
        await this.sendOperation(operation);
      } catch (error) {
        // Without a connection the rest would fail too. Other failures block only their record.
        if (hasErrorCode(error, 'unreachable')) return false;
        isComplete = false;
      }
    }
    return isComplete;
  }

  private async sendOperation(operation: UploadOperation): Promise<void> {
    const send = this.senders.get(operation.kind);
    if (!send) throw new Error(`Upload kind "${operation.kind}" is not defined`);
    try {
      await send(operation.payload, operation.recordId);
    } catch (error) {
      if (!(error instanceof ApiError && error.isPermanent)) throw error;
      return this.setRejectionCode(operation, error.code);
    }
    await this.runWrite(async () => {
      if (!this.isCurrent(operation)) return;
      await this.table.remove(operation.id);
      this.store.setState({
        operations: this.getOperations().filter((item) => item !== operation),
      });
    });
  }

  /** False once a newer operation has replaced this one, or the queue is closed. */
  private isCurrent(operation: UploadOperation): boolean {
    return !this.isDisposed && this.getOperations().includes(operation);
  }

  private setRejectionCode(
    operation: UploadOperation,
    rejectionCode: ApiErrorCode | null,
  ): Promise<void> {
    return this.runWrite(async () => {
      if (this.isCurrent(operation)) await this.putOperation({ ...operation, rejectionCode });
    });
  }

  private async putOperation(operation: UploadOperation): Promise<void> {
    await this.table.put(operation);
    const operations = new Map(this.getOperations().map((item) => [item.id, item]));
    this.store.setState({ operations: [...operations.set(operation.id, operation).values()] });
  }
}
