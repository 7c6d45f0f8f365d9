<resources>
  <string name="widget_dailyideawidget_label">Idee des Tages</string>
  <string name="widget_dailyideawidget_description">Die heutige Idee in deinen Markerfarben</string>
</resources>
