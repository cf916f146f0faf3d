<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_small_label">İlerleme</string>
  <string name="widget_small_summary">Bugünkü süre, soru ve seri</string>
  <string name="widget_medium_label">İlerleme ve kısayollar</string>
  <string name="widget_medium_summary">İlerlemen, sınava kalan gün ve Odak düğmesi</string>
  <string name="widget_counter_label">Soru sayacı</string>
  <string name="widget_counter_summary">Uygulamayı açmadan doğru ve yanlışlarını say</string>
</resources>
