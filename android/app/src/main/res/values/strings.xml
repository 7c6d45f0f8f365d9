<resources>
  <string name="app_name" translatable="false">Nibwise</string>
  <string name="widget_dailyideawidget_label">Idea of the day</string>
  <string name="widget_dailyideawidget_description">Today’s idea in your own marker colours</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>
