/** Input that the app turns down. Its message is written for the user and names the cause. */
export class Refusal extends Error {}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
