<resources>
  <string name="widget_dailyideawidget_label">Idea del giorno</string>
  <string name="widget_dailyideawidget_description">L’idea di oggi nei colori dei tuoi pennarelli</string>
</resources>
