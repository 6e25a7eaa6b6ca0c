const dialog = () => ({ open: jest.fn(), dismiss: jest.fn() });

/** Android's native modules. iOS has a view instead. */
export const dateDialogs = { date: dialog(), time: dialog() };
