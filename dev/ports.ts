export const DEV_PORTS = { server: 8080, app: 8081, standIn: 8090 } as const;
