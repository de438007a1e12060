from django.urls import path

from inventory.views import BinListView, BinStockView, CatalogView, ItemListView, WarehouseListView

urlpatterns = [
    path("warehouses", WarehouseListView.as_view()),
    path("warehouses/<str:warehouse_id>/bins", BinListView.as_view()),
    path("warehouses/<str:warehouse_id>/catalog", CatalogView.as_view()),
    path("bins/<str:bin_id>/stock", BinStockView.as_view()),
    path("items", ItemListView.as_view()),
]
