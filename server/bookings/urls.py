from django.urls import path

from bookings.views import BookingDetailView, BookingListView

urlpatterns = [
    path("bookings", BookingListView.as_view()),
    path("bookings/<uuid:local_id>", BookingDetailView.as_view()),
]
