import type {components} from '../api/schema';

/** Payloads by event name. `generated.ts` has only the schemas that HTTP routes use. */
export type ClientEvents = components['schemas']['ClientEvents'];
export type ServerEvents = components['schemas']['ServerEvents'];
