import { z } from 'zod';
import type { AccountErrorCode } from '../registry/account';
import type { DeliveryErrorCode } from '../registry/delivery';
import type { GarageErrorCode } from '../registry/garage';
import type { MessagingErrorCode } from '../registry/messaging';
import type { StockErrorCode } from '../registry/stock';
import type { VehicleErrorCode } from '../registry/vehicles';

type CommonErrorCode =
  | 'invalid_input'
  | 'permission_denied'
  | 'record_not_found'
  | 'record_deleted'
  | 'record_exists'
  | 'version_conflict'
  | 'file_too_large'
  | 'file_type_unsupported';

export type CommandErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | GarageErrorCode
  | VehicleErrorCode
  | StockErrorCode
  | DeliveryErrorCode
  | MessagingErrorCode;

export type ErrorParameters = Record<string, string | number>;

/** The serialisable form of a CommandError. */
export interface Rejection {
  code: CommandErrorCode;
  parameters: ErrorParameters;
}

export const rejectionSchema: z.ZodType<Rejection> = z.object({
  // A newer server can send a code that this release does not list.
  code: z.custom<CommandErrorCode>(code => typeof code === 'string'),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});

/** A business rule violation. Retrying does not help; the app translates code and parameters. */
export class CommandError extends Error {
  readonly code: CommandErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: CommandErrorCode, parameters: ErrorParameters = {}) {
    super(`Command rejected with code ${code}`);
    this.name = 'CommandError';
    this.code = code;
    this.parameters = parameters;
  }

  toRejection(): Rejection {
    return { code: this.code, parameters: this.parameters };
  }
}
