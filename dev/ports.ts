export const DEV_PREVIEW_PORT = 8081
export const DEV_SERVER_PORT = 8090
