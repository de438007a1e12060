from django.urls import path

from stocktakes.views.bin_status import BinStatusListView, EmptyBinConfirmationView, PresenceView
from stocktakes.views.count_progress import (
    CountView,
    DifferenceListView,
    RecountListView,
    ReportView,
)

urlpatterns = [
    path("warehouses/<str:warehouse_id>/bin-statuses", BinStatusListView.as_view()),
    path("warehouses/<str:warehouse_id>/count", CountView.as_view()),
    path("warehouses/<str:warehouse_id>/count/differences", DifferenceListView.as_view()),
    path("warehouses/<str:warehouse_id>/count/report", ReportView.as_view()),
    path("bins/<str:bin_id>/empty-confirmations", EmptyBinConfirmationView.as_view()),
    path("presence", PresenceView.as_view()),
    path("recounts", RecountListView.as_view()),
]
