export function addMessagingRoutes() {}
