// Standard WebSocket close codes. The application's own, from 4000 on, are in the contracts package.
export const POLICY_VIOLATION_CLOSE_CODE = 1008;
export const INTERNAL_ERROR_CLOSE_CODE = 1011;
export const SERVICE_RESTART_CLOSE_CODE = 1012;
