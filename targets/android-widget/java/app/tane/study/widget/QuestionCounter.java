package app.tane.study.widget;

import android.content.Context;
import android.content.Intent;
import android.os.Bundle;
import com.reactnativeandroidwidget.RNWidgetProvider;
import java.util.UUID;

/** Adds an id and a time to each tap, because WorkManager can delay the tap's task and repeats an interrupted one. */
public class QuestionCounter extends RNWidgetProvider {
    private static final String CLICK_DATA_KEY = "clickActionData";

    @Override
    public void onReceive(Context context, Intent intent) {
        Bundle clickData = intent.getBundleExtra(CLICK_DATA_KEY);
        if (clickData != null) {
            clickData.putString("tapId", UUID.randomUUID().toString());
            clickData.putDouble("tappedAtMs", System.currentTimeMillis());
            intent.putExtra(CLICK_DATA_KEY, clickData);
        }
        super.onReceive(context, intent);
    }
}
