from django.urls import path

from messaging.views import DeviceView, MessageListView

urlpatterns = [
    path("devices", DeviceView.as_view()),
    path("messages", MessageListView.as_view()),
]
