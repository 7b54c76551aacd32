import type { components } from './gatewaySchema.js';

export type GatewaySchemas = components['schemas'];

export type Network = GatewaySchemas['Network'];

export type Outcome = GatewaySchemas['Outcome'];
