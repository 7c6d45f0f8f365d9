<resources>
  <string name="widget_dailyideawidget_label">Idea del día</string>
  <string name="widget_dailyideawidget_description">La idea de hoy con los colores de tus rotuladores</string>
</resources>
