import type { Circuit } from "@uno/circuit/model";

export const withRoutes = (circuit: Circuit): Circuit => circuit;
