export const walletSettings = {};
