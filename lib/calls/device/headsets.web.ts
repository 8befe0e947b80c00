/** A browser plays through whatever the system has chosen. */
export const headsetsNeedPermission = async () => false;

export async function allowHeadsets() {}
