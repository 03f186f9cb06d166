<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_traffic">Trafik durumu</string>
  <string name="shortcut_route">Yol süresi</string>
  <string name="shortcut_cameras">Kameralar</string>
  <string name="shortcut_planner">Rota planla</string>
</resources>
