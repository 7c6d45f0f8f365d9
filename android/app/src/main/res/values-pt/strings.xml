<resources>
  <string name="widget_dailyideawidget_label">Ideia do dia</string>
  <string name="widget_dailyideawidget_description">A ideia de hoje nas cores dos seus marcadores</string>
</resources>
