<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_small_label">Progress</string>
  <string name="widget_small_summary">Today’s minutes, questions and streak</string>
  <string name="widget_medium_label">Progress and shortcuts</string>
  <string name="widget_medium_summary">Your progress, your exam countdown and a Focus button</string>
  <string name="widget_counter_label">Question counter</string>
  <string name="widget_counter_summary">Count answers without opening the app</string>
</resources>
