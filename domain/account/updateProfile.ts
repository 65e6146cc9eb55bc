import { defineCommand } from '../commands/defineCommand';
import { updateRecord } from '../records/recordWrites';
import { profileSchema } from './profile';

const inputSchema = profileSchema
  .pick({ name: true, phone: true, language: true, biometricOn: true })
  .partial();

export const updateProfile = defineCommand(inputSchema, async (input, context) => [
  updateRecord('profiles', context.actor, input),
]);
