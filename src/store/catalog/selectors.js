export const selectCatalogUpdatedAt = () => null;
