<resources>
  <color name="splashscreen_background">#111111</color>
  <color name="iconBackground">#111111</color>
  <color name="colorPrimary">#D4A843</color>
</resources>