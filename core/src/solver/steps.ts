/** Work that pauses now and then, so that a slice can end. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Work between two pauses. Work is counted in the loops that do it, in about the nanoseconds that each takes under Hermes. */
export const STEP_WORK = 250_000;
