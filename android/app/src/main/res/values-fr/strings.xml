<resources>
  <string name="widget_dailyideawidget_label">Idée du jour</string>
  <string name="widget_dailyideawidget_description">L’idée du jour aux couleurs de vos marqueurs</string>
</resources>
