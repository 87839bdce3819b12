export type OnOtherTabWrite = (listener: () => void) => () => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onOtherTabWrite: OnOtherTabWrite = () => () => undefined;
