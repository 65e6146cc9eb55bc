export * from './deletion/deletionFunctions';
export * from './files/fileTriggers';
export * from './garage/callables';
export { executeCommands } from './commands/executeCommands';
export { getServerTime } from './commands/getServerTime';
export * from './account/callables';
export * from './delivery/callables';
export * from './messaging/callables';
export { refreshRemainingThreads } from './messaging/refreshRemainingThreads';
