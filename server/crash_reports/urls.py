from django.urls import path

from crash_reports.views import CrashReportView

urlpatterns = [path("crash-reports", CrashReportView.as_view())]
