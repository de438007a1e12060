export function addStocktakeRoutes() {}
