/** The gateway serves the dev tooling under this path, and forwards every other path to the server. */
export const DEV_BASE_PATH = '/dev/';
export const PHONE_PAGE_PATH = `${DEV_BASE_PATH}phone/`;
export const CONTROL_API_PATH = `${DEV_BASE_PATH}api`;
export const SIGN_IN_CALLBACK_PATH = `${CONTROL_API_PATH}/sign-in-callback`;
/** The API again, behind the slow link. */
export const SLOW_LINK_PATH = `${DEV_BASE_PATH}slow-link`;
