/** Where the browser build sits on its host: "/", or a folder such as "/ledger/". */
export const APP_PATH = `${process.env.EXPO_BASE_URL ?? ''}/`;
